import {tidyTyping} from '../input/readNumber';
import type {TimecodeRate} from './rates';
import {framesOfLabel, isSkipped} from './timecode';

export type TimecodeProblem =
  | {problem: 'empty'}
  | {problem: 'malformed'}
  | {
      problem: 'tooHigh';
      part: 'hours' | 'minutes' | 'seconds' | 'frames';
      max: number;
    }
  | {problem: 'skipped'; firstFrame: number};

export type TimecodeReading =
  | {problem?: undefined; frames: number}
  | TimecodeProblem;

const SEPARATED =
  /^(\d\d?) ?[:;.,\- ] ?(\d\d?) ?[:;.,\- ] ?(\d\d?) ?[:;.,\- ] ?(\d\d?)$/;
const RUN_TOGETHER = /^(\d\d?)(\d\d)(\d\d)(\d\d)$/;

/**
 * Reads `01:00:00:00`, `1.0.0.0` or `01000000`. The rate, not the separator, says
 * whether it is drop-frame. All four parts are needed: `01:00:00` could mean an hour or a minute.
 */
export const readTimecode = (
  typed: string,
  rate: TimecodeRate,
): TimecodeReading => {
  const text = tidyTyping(typed);
  if (!text) {
    return {problem: 'empty'};
  }
  const parts = SEPARATED.exec(text) ?? RUN_TOGETHER.exec(text);
  if (!parts) {
    return {problem: 'malformed'};
  }
  const [hours, minutes, seconds, frames] = parts.slice(1).map(Number);
  const label = {hours, minutes, seconds, frames};
  const highest = {hours: 23, minutes: 59, seconds: 59, frames: rate.base - 1};
  const part = (['hours', 'minutes', 'seconds', 'frames'] as const).find(
    name => label[name] > highest[name],
  );
  if (part) {
    return {problem: 'tooHigh', part, max: highest[part]};
  }
  return isSkipped(label, rate)
    ? {problem: 'skipped', firstFrame: rate.skipped}
    : {frames: framesOfLabel(label, rate)};
};
