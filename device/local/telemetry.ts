import type {Telemetry} from '../ports/telemetry';

type TelemetryRecord = {event: string; props: object} | {error: unknown};

export interface MemoryTelemetry extends Telemetry {
  /** Oldest first. */
  records: TelemetryRecord[];
}

const MOST_RECORDS = 500;

export const createMemoryTelemetry = (): MemoryTelemetry => {
  const records: TelemetryRecord[] = [];
  const keep = (record: TelemetryRecord) => {
    if (records.push(record) > MOST_RECORDS) {
      records.shift();
    }
  };
  return {
    records,
    track: (event, props) => keep({event, props}),
    recordError: error => keep({error}),
  };
};
