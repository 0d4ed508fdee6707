import {FREE} from '../../core/entitlement';
import {createLocalBilling} from '../local/billing';
import {BillingError, type Billing} from '../ports/billing';
import type {ClockPort} from '../ports/clock';
import type {StoragePort} from '../ports/storage';

const unavailable = () => Promise.reject(new BillingError('unavailable'));

const NO_STORE: Billing = {
  getPlans: unavailable,
  purchase: unavailable,
  restore: unavailable,
  currentEntitlement: async () => FREE,
};

/** The local store gives Pro away, so a release build must never reach it. */
export const createPhoneBilling = (
  storage: StoragePort,
  clock: ClockPort,
): Billing => (__DEV__ ? createLocalBilling(storage, clock) : NO_STORE);
