import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {FREE, standingAt} from '../core/entitlement';
import {BillingError, type Billing} from '../device/ports/billing';
import type {BillingOutcome} from '../device/ports/telemetry';
import type {Entitlement, PlanId} from '../typings/entitlement';
import type {Thunk} from './thunk';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE,
  reducers: {
    entitlementRead: (_, {payload}: PayloadAction<Entitlement>) => payload,
  },
});

export const {entitlementRead} = entitlementSlice.actions;

/** Never rejects: when Billing fails, what was last known stands until it expires. */
export const rereadEntitlement =
  (): Thunk<Promise<void>, {entitlement: Entitlement}> =>
  async (dispatch, getState, {billing, clock}) => {
    const known = getState().entitlement;
    const read = await billing.currentEntitlement().catch(() => known);
    // A purchase that ended meanwhile is newer than this reading.
    if (getState().entitlement === known) {
      dispatch(entitlementRead(standingAt(read, clock.now())));
    }
  };

export const failureOf = (error: unknown) =>
  error instanceof BillingError ? error.failure : 'unreachable';

const askStore =
  (
    request: (billing: Billing) => Promise<Entitlement>,
  ): Thunk<Promise<BillingOutcome>> =>
  (dispatch, _, {billing, clock}) =>
    request(billing).then(answer => {
      const entitlement = standingAt(answer, clock.now());
      dispatch(entitlementRead(entitlement));
      return entitlement.status === 'pro' ? 'unlocked' : 'nothingFound';
    }, failureOf);

export const buyPlan =
  (plan: PlanId): Thunk<Promise<BillingOutcome>> =>
  async (dispatch, _, {telemetry}) => {
    const outcome = await dispatch(askStore(billing => billing.purchase(plan)));
    telemetry.track('purchaseEnded', {plan, outcome});
    return outcome;
  };

export const restorePurchase =
  (): Thunk<Promise<BillingOutcome>> =>
  async (dispatch, _, {telemetry}) => {
    const outcome = await dispatch(askStore(billing => billing.restore()));
    telemetry.track('restoreEnded', {outcome});
    return outcome;
  };
