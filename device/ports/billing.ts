import type {Entitlement} from '../../typings/entitlement';

export interface Billing {
  currentEntitlement(): Promise<Entitlement>;
}
