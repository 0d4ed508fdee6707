import type {TimecodeProblem} from '../core/timecode/readTimecode';
import {defineTexts} from './texts';

const timecodeText = defineTexts('timecode', {
  empty: 'Enter a timecode, such as 01:00:00:00.',
  malformed:
    'Invalid timecode. Type hours, minutes, seconds and frames, as in 01:00:00:00 or 01000000.',
  tooHigh: 'Invalid timecode. The {part} run from 00 to {max}.',
  skipped:
    'Invalid timecode. Drop-frame skips this label: the minute starts at frame 0{firstFrame}.',
});

export const explainTimecode = (found: TimecodeProblem): string =>
  timecodeText(found.problem, found);
