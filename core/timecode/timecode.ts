import Smpte from 'smpte-timecode';
import type {TimecodeRate} from './rates';

interface TimecodeLabel {
  hours: number;
  minutes: number;
  seconds: number;
  frames: number;
}

// The library converts between labels and counts. Its sums and clock times use a
// rounded rate (23.98), so the wrap at 24 hours and real time are worked out here.
const convert = (
  value: number | TimecodeLabel,
  {base, skipped}: TimecodeRate,
) => Smpte(value, skipped ? [base * 1000, 1001] : [base, 1], skipped > 0);

/** Whether drop-frame counting passes over this label. */
export const isSkipped = (label: TimecodeLabel, rate: TimecodeRate): boolean =>
  label.seconds === 0 && label.minutes % 10 > 0 && label.frames < rate.skipped;

/** Frames since 00:00:00:00. The label must exist at this rate. */
export const framesOfLabel = (
  label: TimecodeLabel,
  rate: TimecodeRate,
): number => convert(label, rate).frameCount;

export const framesInDay = ({base, skipped}: TimecodeRate): number =>
  24 * (3600 * base - 54 * skipped);

/** Any count, negative too, as its place within 24 hours of timecode. */
export const wrapToDay = (frames: number, rate: TimecodeRate): number => {
  const day = framesInDay(rate);
  return ((frames % day) + day) % day;
};

/** "01:00:00:00", or "01:00:00;00" in drop-frame. Wraps at 24 hours. */
export const formatTimecode = (frames: number, rate: TimecodeRate): string =>
  convert(wrapToDay(frames, rate), rate).toString();

export const realSeconds = (frames: number, rate: TimecodeRate): number =>
  frames / rate.fps;

/**
 * The frame whose label reads the same as the wall clock, as on a slate that was
 * jammed a moment ago. A label that drop-frame skips gives the next one.
 */
export const framesAtTimeOfDay = (
  msSinceMidnight: number,
  rate: TimecodeRate,
): number => {
  const elapsed = Math.floor(msSinceMidnight / 1000);
  const label = {
    hours: Math.floor(elapsed / 3600) % 24,
    minutes: Math.floor(elapsed / 60) % 60,
    seconds: elapsed % 60,
    frames: Math.floor(((msSinceMidnight % 1000) * rate.base) / 1000),
  };
  return framesOfLabel(
    isSkipped(label, rate) ? {...label, frames: rate.skipped} : label,
    rate,
  );
};
