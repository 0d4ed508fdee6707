import {readNumber, tidyTyping, type TypingHabits} from '../input/readNumber';
import type {NumberRule} from '../input/rules';
import type {TimecodeRate} from './rates';
import {readTimecode, type TimecodeReading} from './readTimecode';

export type OffsetReading =
  | TimecodeReading
  | {problem: 'notAnOffset' | 'framesOrTimecode'};

const FRAME_COUNT: NumberRule = {
  kind: 'plain',
  min: 0,
  max: 9999999,
  whole: true,
  unit: ['frames', 'frame', 'fr', 'f'],
};

/** A signed count of frames, typed as a number or as a timecode. */
export const readOffset = (
  typed: string,
  rate: TimecodeRate,
  habits: TypingHabits,
): OffsetReading => {
  const signed = tidyTyping(typed);
  const text = signed.replace(/^[-+] ?/, '');
  const withSign = (frames: number) => ({
    frames: signed.startsWith('-') && frames ? -frames : frames,
  });
  if (/^\d{7}$/.test(text)) {
    return {problem: 'framesOrTimecode'};
  }
  const label = readTimecode(text, rate);
  if (!label.problem) {
    return withSign(label.frames);
  }
  if (
    label.problem !== 'empty' &&
    (label.problem !== 'malformed' || /[:;]/.test(text))
  ) {
    return label;
  }
  const count = readNumber(text, FRAME_COUNT, habits);
  return count.problem ? {problem: 'notAnOffset'} : withSign(count.value);
};
