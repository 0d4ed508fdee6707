import {readNumber, tidyTyping, type TypingHabits} from './readNumber';
import type {NumberRule} from './rules';

/** What bare digits count. It also settles whether `1:30` is hours or minutes. */
export type BareUnit = 'seconds' | 'hours';

const COUNT: NumberRule = {kind: 'plain', min: 0, max: 1e9};
const LONGEST_DURATION = 60;

const UNITS: [spelling: RegExp, seconds: number][] = [
  [/^d(ays?)?$/, 86400],
  [/^h(rs?|ours?)?$/, 3600],
  [/^m(ins?|inutes?)?$/, 60],
  [/^s(ecs?|econds?)?$/, 1],
];

const readClock = (text: string, bare: BareUnit): number | undefined => {
  const clock = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/.exec(text);
  if (!clock) {
    return undefined;
  }
  const [, first, second, third] = clock;
  const sixtieths = Number(first) * 60 + Number(second);
  return third || bare === 'hours'
    ? sixtieths * 60 + Number(third ?? 0)
    : sixtieths;
};

/** Seconds from `90`, `1:30`, `2 min` or `1h 30`. Undefined for anything else. */
export const readDuration = (
  typed: string,
  bare: BareUnit,
  habits: TypingHabits,
): number | undefined => {
  const text = tidyTyping(typed);
  if (text.length > LONGEST_DURATION || !/^[\d.,]/.test(text)) {
    return undefined;
  }
  if (text.includes(':')) {
    return readClock(text, bare);
  }
  let seconds = 0;
  let previous = -1;
  for (const [, digits, word] of text.matchAll(/([^a-z]+)([a-z]*)/g)) {
    // Digits with no unit count the next unit down: 1h 30 is an hour and a half.
    const implied = previous < 0 ? (bare === 'hours' ? 1 : 3) : previous + 1;
    const unit = word
      ? UNITS.findIndex(([spelling]) => spelling.test(word))
      : implied;
    const count = readNumber(digits, COUNT, habits);
    if (count.problem || unit <= previous || !UNITS[unit]) {
      return undefined;
    }
    seconds += count.value * UNITS[unit][1];
    previous = unit;
  }
  return seconds;
};
