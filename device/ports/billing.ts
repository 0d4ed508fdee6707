import type {Entitlement, PlanId} from '../../typings/entitlement';

export interface Plan {
  id: PlanId;
  /** As the store writes it, in the buyer's currency. */
  price: string;
  /** From a store that charges nothing. */
  sample: boolean;
}

export type BillingFailure =
  /** This build has no store behind it. */
  | 'unavailable'
  | 'unreachable'
  | 'refused'
  | 'cancelled'
  /** Waiting on a parent's approval or a cash payment. */
  | 'pending';

export class BillingError extends Error {
  readonly failure: BillingFailure;

  constructor(failure: BillingFailure) {
    super(`Billing: ${failure}`);
    this.failure = failure;
  }
}

/** Every method rejects with a `BillingError`. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<Entitlement>;
  /** Asks the store for the account's purchases. Earlier buyers come back as `legacy`. */
  restore(): Promise<Entitlement>;
  /** What this phone last knew, which needs no network. */
  currentEntitlement(): Promise<Entitlement>;
}
