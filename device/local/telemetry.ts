import type {Telemetry} from '../ports/telemetry';

export interface MemoryTelemetry extends Telemetry {
  records: unknown[];
}

export const createMemoryTelemetry = (): MemoryTelemetry => {
  const records: unknown[] = [];
  return {records, recordError: error => records.push(error)};
};
