import type {Rect, Size} from '../../typings/geometry';
import type {FinderPlan} from '../viewfinder/plan';
import {PLATE_HEIGHT, type Plate} from '../viewfinder/plates';
import {overlaps} from '../viewfinder/rects';

const SEPARATOR = ' · ';
const PADDING = 12;
/** Leaves the corners to the frames' own labels, where the picture is wide enough. */
const CORNER_ROOM = 110;
const NARROWEST_LINE = 360;

// Names are free text, so unlike a lens's label they are measured by kind of letter, generously.
const LETTER_WIDTHS: [RegExp, number][] = [
  [/[ .,:·ijl()]/, 4],
  [/[MWmw%@]/, 11.5],
  [/[A-Z]/, 8.7],
  [/[ -~°×]/, 7],
  [/[\u00a0-\u1fff]/, 9.5],
];
const WIDEST_LETTER = 14;

const widthOf = (text: string): number =>
  [...text].reduce(
    (sum, letter) =>
      sum +
      (LETTER_WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? WIDEST_LETTER),
    PADDING,
  );

const shorten = (text: string, room: number): string => {
  const letters = [...text.replace(/\s+/g, ' ')];
  if (widthOf(text) <= room) {
    return letters.join('');
  }
  while (widthOf(`${letters.join('')}…`) > room) {
    letters.pop();
  }
  return `${letters.join('')}…`;
};

const wrap = (facts: string[], picture: Size): string[] => {
  const room = Math.min(
    picture.width,
    Math.max(NARROWEST_LINE, picture.width - 2 * CORNER_ROOM),
  );
  const lines: string[] = [];
  for (const fact of facts.map(each => shorten(each, room))) {
    const joined = lines[lines.length - 1] + SEPARATOR + fact;
    if (lines.length && widthOf(joined) <= room) {
      lines[lines.length - 1] = joined;
    } else {
      lines.push(fact);
    }
  }
  return lines;
};

export const labelsOf = ({lines, comparison}: FinderPlan): Rect[] =>
  [
    ...(lines?.plates ?? []),
    ...(comparison?.frames.map(({plate}) => plate) ?? []),
    comparison?.selected.plate,
    comparison?.group?.plate,
  ].filter(plate => !!plate);

/** Facts on as few plates as they fit, centred against an edge, or as near to it as hides no label. */
export const layOutStamp = (
  facts: string[],
  edge: 'top' | 'bottom',
  picture: Size,
  labels: Rect[],
): Plate[] => {
  const lines = wrap(facts, picture);
  const width = Math.max(...lines.map(widthOf));
  const height = lines.length * PLATE_HEIGHT;
  const x = (picture.width - width) / 2;
  const travel = picture.height - height;
  const yAt = (inwards: number) =>
    edge === 'top' ? inwards : travel - inwards;
  let inwards = 0;
  while (
    inwards <= travel &&
    labels.some(label => overlaps(label, {x, y: yAt(inwards), width, height}))
  ) {
    inwards++;
  }
  const y = yAt(inwards <= travel ? inwards : 0);
  return lines.map((text, row) => ({
    text,
    x,
    y: y + row * PLATE_HEIGHT,
    width,
    height: PLATE_HEIGHT,
  }));
};
