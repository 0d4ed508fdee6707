import type {Telemetry} from '../device/ports/telemetry';

/** A message can quote a typed figure, a place or a note, so only the kind and the call stack go. */
const withoutMessage = (thrown: unknown): Error => {
  const report = new Error();
  const {name, message, stack} = thrown instanceof Error ? thrown : report;
  const frames = (stack ?? '')
    .replace(message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  return Object.assign(report, {name, stack: [name, ...frames].join('\n')});
};

/** The one place that checks consent. */
export const consentedTelemetry = (
  telemetry: Telemetry,
  consents: () => boolean,
): Telemetry => ({
  track: (event, props) => consents() && telemetry.track(event, props),
  recordError: error =>
    consents() && telemetry.recordError(withoutMessage(error)),
});
