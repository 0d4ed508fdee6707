import type {Telemetry} from '../device/ports/telemetry';

/** The one place that checks consent. */
export const consentedTelemetry = (
  telemetry: Telemetry,
  consents: () => boolean,
): Telemetry => ({
  recordError: error => consents() && telemetry.recordError(error),
});
