export type TimecodeRateId =
  | '23.976'
  | '24'
  | '25'
  | '29.97 DF'
  | '29.97 NDF'
  | '30'
  | '50'
  | '59.94 DF'
  | '59.94 NDF'
  | '60';

export interface TimecodeRate {
  /** Also the rate's name on screen. */
  id: TimecodeRateId;
  /** Frames in a real second: 24000/1001 where the name says 23.976. */
  fps: number;
  /** Frames in a second of timecode. */
  base: number;
  /** Labels skipped at the start of nine minutes in ten. 0 unless drop-frame. */
  skipped: number;
}

const whole = (id: TimecodeRateId, base: number): TimecodeRate => ({
  id,
  fps: base,
  base,
  skipped: 0,
});

const slowed = (
  id: TimecodeRateId,
  base: number,
  skipped = 0,
): TimecodeRate => ({id, fps: (base * 1000) / 1001, base, skipped});

export const TIMECODE_RATES: readonly TimecodeRate[] = [
  slowed('23.976', 24),
  whole('24', 24),
  whole('25', 25),
  slowed('29.97 DF', 30, 2),
  slowed('29.97 NDF', 30),
  whole('30', 30),
  whole('50', 50),
  slowed('59.94 DF', 60, 4),
  slowed('59.94 NDF', 60),
  whole('60', 60),
];

/** The timecode rate that runs at a frame rate, if one does. `drop` matters only at 29.97 and 59.94. */
export const timecodeRateAt = (
  fps: number,
  drop = false,
): TimecodeRate | undefined => {
  const running = TIMECODE_RATES.filter(
    rate => Math.abs(rate.fps - fps) < 0.005,
  );
  return running.find(rate => rate.skipped > 0 === drop) ?? running[0];
};

export const timecodeRate = (id: TimecodeRateId): TimecodeRate =>
  TIMECODE_RATES.find(rate => rate.id === id)!;
