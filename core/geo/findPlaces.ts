import type {FoundPlace} from '../../typings/place';

const MOST_RESULTS = 20;
const MOST_ZONES = 6;
const LONGEST_QUERY = 100;

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

const SHORT_WORDS: Record<string, string> = {
  saint: 'st',
  fort: 'ft',
  mount: 'mt',
};

/** Drops case, accents and punctuation. */
export const foldName = (name: string): string =>
  name
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[æðđıłøœßþ]/g, letter => PLAIN_LETTERS[letter])
    .replace(/[\u0300-\u036f'’`]/g, '')
    .replace(/[^a-z0-9\u0370-\u1fff\u3040-\ud7ff]+/g, ' ')
    .trim();

/** Lets "St Louis" and "Saint Louis" find one another. */
export const shortenWords = (folded: string): string =>
  folded.replace(/\b(saint|fort|mount)(?= )/g, word => SHORT_WORDS[word]);

interface Searchable {
  /** The folded name, with short words. */
  key: string;
  /** Other folded words that describe the place, such as its country. */
  around: string;
}

/** Whole names first, then names that start so, then the rest, each in the list's own order. */
export const findPlaces = <Entry extends FoundPlace & Searchable>(
  entries: readonly Entry[],
  query: string,
): Entry[] => {
  const wanted =
    query.length <= LONGEST_QUERY ? shortenWords(foldName(query)) : '';
  if (!wanted) {
    return [];
  }
  const starts = wanted.split(' ').map(word => ` ${word}`);
  const rank = ({key}: Entry) => {
    if (`${wanted} `.startsWith(`${key} `)) {
      return key === wanted ? 0 : 1;
    }
    return key.startsWith(wanted) ? 2 : 3;
  };
  const matches = entries.filter(({key, around}) => {
    const words = ` ${key} ${around}`;
    return starts.every(start => words.includes(start));
  });
  return [0, 1, 2, 3]
    .flatMap(tier => matches.filter(entry => rank(entry) === tier))
    .slice(0, MOST_RESULTS);
};

/** The zones of the towns that match, then the zones whose own names do. */
export const findZones = (
  entries: readonly (FoundPlace & Searchable)[],
  query: string,
): {tzId: string; town?: string}[] => {
  const wanted = foldName(query);
  const byTown = findPlaces(entries, query).map(({tzId, name, region}) => ({
    tzId,
    town: `${name}, ${region}`,
  }));
  const byName = ['UTC', ...new Set(entries.map(({tzId}) => tzId))]
    .filter(tzId => wanted && ` ${foldName(tzId)}`.includes(` ${wanted}`))
    .map(tzId => ({tzId}));
  return [...byTown, ...byName]
    .filter(
      ({tzId}, index, all) =>
        all.findIndex(other => other.tzId === tzId) === index,
    )
    .slice(0, MOST_ZONES);
};
