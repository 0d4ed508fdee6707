import type {Typeface} from './typeface';

export const FONT_NAME = 'Report';

/** Red, green and blue, from 0 to 1. */
type Colour = `${number} ${number} ${number}`;

export const INKS = {
  black: '0 0 0',
  muted: '0.35 0.35 0.35',
  rule: '0.72 0.72 0.72',
  head: '0.87 0.87 0.87',
  tint: '1 0.95 0.8',
} as const;

const at = (...values: number[]): string =>
  values.map(value => Math.round(value * 100) / 100).join(' ');

/**
 * PDF drawing operators, measured down from the top of the page. pdf-lib's own calls
 * shape every text again and keep each operator as an object, which is too slow for a long log.
 */
export const penFor = (typeface: Typeface, pageHeight: number) => ({
  text: (
    text: string,
    x: number,
    baseline: number,
    size: number,
    colour: Colour = INKS.black,
  ): string =>
    `BT ${colour} rg /${FONT_NAME} ${size} Tf ${at(
      x,
      pageHeight - baseline,
    )} Td <${typeface.glyphsOf(text)}> Tj ET`,

  box: (
    x: number,
    top: number,
    width: number,
    height: number,
    colour: Colour,
  ): string => `${colour} rg ${at(x, pageHeight - top, width, -height)} re f`,

  ring: (x: number, down: number, across: number, up: number): string => {
    const y = pageHeight - down;
    // Two cubic curves, whose control points lie a third beyond the height that they reach.
    const reach = (up * 4) / 3;
    const [left, right] = [x - across, x + across];
    return [
      `${INKS.black} RG 1 w ${at(left, y)} m`,
      `${at(left, y + reach, right, y + reach, right, y)} c`,
      `${at(right, y - reach, left, y - reach, left, y)} c s`,
    ].join(' ');
  },
});
