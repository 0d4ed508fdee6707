import type {PDFFont} from 'pdf-lib';

export const STAND_IN = '\ufffd';

const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const SPACES = /[^\S\n]/g;
// Joiners, direction marks and emoji selectors have no shape of their own.
const SHAPELESS =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0e\ufe0f]/g;
const PLAIN = /^[ -~]*$/;

export interface Typeface {
  /** The characters that `printable` has had to replace so far. */
  missing: Set<string>;
  /** The text with a stand-in for each character that the font lacks, which pdf-lib would leave blank. */
  printable(text: string): string;
  /** Of printable text, at a size of one point. */
  widthOf(text: string): number;
  /** Printable text as hexadecimal glyph numbers. */
  glyphsOf(text: string): string;
}

/** Shaping is slow, so each character is shaped once. That needs a font with no kerning or ligatures. */
export const typefaceOf = (font: PDFFont): Typeface => {
  const covered = new Set(font.getCharacterSet());
  const missing = new Set<string>();
  const shapes = new Map<string, {width: number; glyph: string}>();

  const shapeOf = (letter: string) => {
    let shape = shapes.get(letter);
    if (!shape) {
      shape = {
        width: font.widthOfTextAtSize(letter, 1),
        glyph: font.encodeText(letter).asString(),
      };
      shapes.set(letter, shape);
    }
    return shape;
  };

  const orStandIn = (letter: string) => {
    if (letter === '\n' || covered.has(letter.codePointAt(0) as number)) {
      return letter;
    }
    missing.add(letter);
    return STAND_IN;
  };

  return {
    missing,
    printable: text =>
      PLAIN.test(text)
        ? text
        : Array.from(
            text
              .normalize('NFC')
              .replace(LINE_BREAKS, '\n')
              .replace(SPACES, ' ')
              .replace(SHAPELESS, ''),
            orStandIn,
          ).join(''),
    widthOf: text => {
      let width = 0;
      for (let at = 0; at < text.length; at++) {
        width += shapeOf(text[at]).width;
      }
      return width;
    },
    glyphsOf: text =>
      text
        .split('')
        .map(letter => shapeOf(letter).glyph)
        .join(''),
  };
};
