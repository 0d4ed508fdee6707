import type {Size} from '../../typings/geometry';

const SMALLEST = 14;
const LINE_HEIGHT = 1.15;

// Generous widths of bold characters, in ems. Any other counts as one.
const WIDTHS: [RegExp, number][] = [
  [/[ .:;]/, 0.36],
  [/\d/, 0.66],
  [/[a-ln-vx-z]/, 0.66],
  [/[A-LN-VX-Z×-]/, 0.76],
];

const emsOf = (text: string): number =>
  [...text].reduce(
    (sum, letter) =>
      sum + (WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? 1),
    0,
  );

/** The largest type that fits. Only words wrap, since a figure split over two lines would be misread. */
export const fitFigure = (
  text: string,
  {width, height}: Size,
): {fontSize: number; lineHeight: number; lines: number} => {
  const sizeOf = (...lines: string[]) =>
    Math.min(
      height / LINE_HEIGHT / lines.length,
      width / Math.max(1, ...lines.map(emsOf)),
    );
  const words = text.split(' ');
  const onOne = sizeOf(text);
  const onTwo = Math.max(
    ...words.map((_, at) =>
      sizeOf(words.slice(0, at).join(' '), words.slice(at).join(' ')),
    ),
  );
  const fontSize = Math.max(SMALLEST, Math.floor(Math.max(onOne, onTwo)));
  return {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
    lines: onTwo > onOne ? 2 : 1,
  };
};
