import type {CameraModel} from '../../typings/camera';

export interface CameraMatch {
  camera: CameraModel;
  /** Set when the search named one of `sameGatesAs` and not the camera itself. */
  body?: string;
}

/** How crews shorten names. Both the name and the search go through these. */
const SHORT_FORMS: [RegExp, string][] = [
  [/\bblackmagic( design)?\b/, 'bmd'],
  [/\bpocket cinema camera\b/, 'bmpcc'],
  [/\bcinema camera\b/, 'bmcc'],
  [/\beos /, ''],
  [/\bsuper(?= \d)/, 's'],
  [/\b(mark|mk) ?(?=ii|\d)/, ''],
  [/\biii\b/, '3'],
  [/\bii\b/, '2'],
];

/** From best to worst. */
enum Rank {
  WholeName,
  FirstWords,
  Run,
  AnyOrder,
  UnfinishedRun,
  UnfinishedWords,
  None,
}

const LONGEST_SEARCH = 80;

/** Letters and digits part, so `fx3`, `fx 3` and `FX-3` are the same two words. */
const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/black\W+magic/, 'blackmagic')
    .match(/[a-z]+|\d+/g) ?? [];

const shorten = (words: string[]): string[] =>
  wordsOf(
    SHORT_FORMS.reduce(
      (text, [long, short]) => text.replace(long, short),
      words.join(' '),
    ),
  );

/** What each run of words spells, from each first word in turn, once it is as long as `sought`. */
const runsOf = (words: string[], sought: string): string[] =>
  words.map((_, first) =>
    words
      .slice(first)
      .reduce((run, word) => (run.length < sought.length ? run + word : run)),
  );

const rank = (sought: string[], maker: string[], name: string[]): Rank => {
  const joined = sought.join('');
  const words = [...maker, ...name];
  const spelt = (text: string) => runsOf(words, text).includes(text);
  const begun = (text: string) =>
    runsOf(words, text).some(run => run.startsWith(text));
  if (!begun(joined) && !sought.every(begun)) {
    return Rank.None;
  }
  return [
    joined === name.join('') || joined === words.join(''),
    runsOf(name, joined)[0] === joined,
    spelt(joined),
    sought.every(spelt),
    begun(joined),
    true,
  ].indexOf(true);
};

const rankName = (sought: string[], maker: string, name: string): Rank => {
  const [makerWords, nameWords] = [maker, name].map(wordsOf);
  return Math.min(
    rank(sought, makerWords, nameWords),
    rank(shorten(sought), shorten(makerWords), shorten(nameWords)),
  );
};

/** Best match first. An empty search gives every camera, in the order given. */
export const searchCameras = (
  cameras: CameraModel[],
  search: string,
): CameraMatch[] => {
  if (!search.trim()) {
    return cameras.map(camera => ({camera}));
  }
  const sought = wordsOf(search.slice(0, LONGEST_SEARCH));
  const ranked = (sought.length ? cameras : []).map(camera => {
    const [own, ...others] = [camera.name, ...camera.sameGatesAs].map(name =>
      rankName(sought, camera.maker, name),
    );
    const best = Math.min(...others);
    // "alexa" is one body's whole name, but whoever types it has not finished.
    const other = Math.max(Rank.FirstWords, best);
    const body = camera.sameGatesAs[others.indexOf(best)];
    return other < own
      ? {score: other, match: {camera, body}}
      : {score: own, match: {camera}};
  });
  // The loosest matches are mostly chance, so they show only when nothing else does.
  const close = ranked.filter(({score}) => score < Rank.UnfinishedWords);
  return (close.length ? close : ranked.filter(({score}) => score < Rank.None))
    .sort((a, b) => a.score - b.score)
    .map(({match}) => match);
};
