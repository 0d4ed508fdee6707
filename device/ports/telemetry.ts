import type {PlanId, ProFeature} from '../../typings/entitlement';
import type {ScreenName} from '../../typings/screens';
import type {BillingFailure} from './billing';

/** What a purchase or a restore came to. */
export type BillingOutcome = 'unlocked' | 'nothingFound' | BillingFailure;

/** Every value is one of a fixed list of words, so none can hold a figure, a place or a note. */
export interface TelemetryEvents {
  screenOpened: {screen: ScreenName};
  paywallShown: {feature: ProFeature | 'none'};
  purchaseEnded: {plan: PlanId; outcome: BillingOutcome};
  restoreEnded: {outcome: BillingOutcome};
}

export interface Telemetry {
  track<Name extends keyof TelemetryEvents>(
    event: Name,
    props: TelemetryEvents[Name],
  ): void;
  recordError(error: unknown): void;
}
