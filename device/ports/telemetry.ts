export interface Telemetry {
  recordError(error: unknown): void;
}
