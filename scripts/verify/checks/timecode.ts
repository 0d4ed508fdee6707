import {timecodeRateAt} from '../../../core/timecode/rates';
import {readTimecode} from '../../../core/timecode/readTimecode';
import {formatTimecode, wrapToDay} from '../../../core/timecode/timecode';
import type {Check, Row} from '../check';

/** Each row is checked both ways: frames to label, and label to frames. */
const missesOf = (row: Row): string[] => {
  const rate = timecodeRateAt(Number(row.rate), row.drop === '1');
  if (!rate) {
    return [`no timecode rate runs at ${row.rate} fps`];
  }
  const frames = Number(row.frames);
  const label = formatTimecode(frames, rate);
  const reading = readTimecode(row.timecode, rate);
  const read = reading.problem ? reading.problem : reading.frames;
  return [
    label !== row.timecode &&
      `${rate.id}: frame ${frames} gave ${label}, expected ${row.timecode}`,
    read !== wrapToDay(frames, rate) &&
      `${rate.id}: ${row.timecode} gave ${read}, expected ${frames}`,
  ].filter(miss => miss !== false);
};

export const checks: Check[] = [
  {
    files: ['timecode.csv'],
    run: rows => {
      const misses = rows.flatMap(missesOf);
      return {
        compared: rows.length * 2,
        worst: misses.length ? '1 frame or more' : '0 frames',
        misses,
      };
    },
  },
];
