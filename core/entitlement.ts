import type {Entitlement} from '../typings/entitlement';

export const FREE: Entitlement = {
  status: 'free',
  source: 'none',
  expiresAt: null,
  token: '',
};

export const grantsPro = (
  {status, expiresAt}: Entitlement,
  now: number,
): boolean =>
  status === 'pro' && (expiresAt === null || Date.parse(expiresAt) > now);
