import {createLocalBilling} from '../local/billing';
import type {Billing} from '../ports/billing';
import type {ClockPort} from '../ports/clock';
import type {StoragePort} from '../ports/storage';

export const createPhoneBilling = (
  storage: StoragePort,
  clock: ClockPort,
): Billing => createLocalBilling(storage, clock);
