import type {LensSpec} from '../../typings/rig';
import {readNumber, tidyTyping, type TypingHabits} from './readNumber';
import {FOCAL_LENGTH, SQUEEZE, type NumberRule} from './rules';

export type KitProblem =
  | {problem: 'unreadable'; text: string}
  | {problem: 'focalOutOfRange'; text: string}
  | {problem: 'squeezeOutOfRange'; text: string}
  | {problem: 'squeezeWithoutLens'; text: string}
  | {problem: 'tooLong'; text: string}
  | {problem: 'zoomBackwards'; text: string};

export type KitReading = {problem?: undefined; lenses: LensSpec[]} | KitProblem;

// In a kit a comma always separates lenses, so the point is the only decimal mark.
const KIT_HABITS: TypingHabits = {decimalMark: '.', units: 'metric'};

// Room for a full rig of zooms, each with a squeeze.
const LONGEST_KIT = 2000;

const splitWords = (typed: string): string[] =>
  tidyTyping(typed)
    .replace(/(\d) ?mm/g, '$1 ')
    .replace(/(\d) *(?:-|to) *(?=\d)/g, '$1-')
    .replace(/(\d) *[x×]/g, '$1x ')
    .split(/[ ,;/&+|·•、()]/)
    .filter(word => !/^(|\.|and|mm)$/.test(word));

const readWord = (word: string, rule: NumberRule) =>
  readNumber(word, rule, KIT_HABITS);

const readLens = (text: string): LensSpec | KitProblem => {
  const ends = text.split('-').map(end => readWord(end, FOCAL_LENGTH));
  const [short, long] = ends;
  if (ends.some(end => end.problem === 'outOfRange')) {
    return {problem: 'focalOutOfRange', text};
  }
  if (short.problem || long?.problem || ends.length > 2) {
    return {problem: 'unreadable', text};
  }
  if (long && long.value <= short.value) {
    return {problem: 'zoomBackwards', text};
  }
  return long
    ? {focalMm: short.value, longEndMm: long.value}
    : {focalMm: short.value};
};

/** Reads a kit such as `18 25, 35mm 50 2x, 24-290`. A squeeze binds to the lens just before it. */
export const readKit = (typed: string): KitReading => {
  if (typed.length > LONGEST_KIT) {
    return {problem: 'tooLong', text: typed};
  }
  const lenses: LensSpec[] = [];
  for (const text of splitWords(typed)) {
    if (!text.endsWith('x')) {
      const lens = readLens(text);
      if ('problem' in lens) {
        return lens;
      }
      lenses.push(lens);
      continue;
    }
    const squeeze = readWord(text, SQUEEZE);
    const last = lenses[lenses.length - 1];
    if (squeeze.problem) {
      return {
        problem:
          squeeze.problem === 'outOfRange' ? 'squeezeOutOfRange' : 'unreadable',
        text,
      };
    }
    if (!last || last.squeeze) {
      return {problem: 'squeezeWithoutLens', text};
    }
    last.squeeze = squeeze.value;
  }
  return {lenses};
};
