import type {Rect, Size} from '../../typings/geometry';
import {centreIn} from '../optics/framing';
import {overlaps} from './rects';

/** A label on its solid ground. */
export interface Plate extends Rect {
  text: string;
}

export const PLATE_FONT_SIZE = 12;
export const PLATE_HEIGHT = 18;
const PLATE_GAP = 2;
// A bold digit in the system typefaces, with a little to spare.
const GLYPH_WIDTH = 7.2;
const PADDING = 10;
const MIDDLE: Size = {width: 44, height: 28};

export const plateWidth = (text: string): number =>
  Math.ceil(text.length * GLYPH_WIDTH + PADDING);

export const middleOfPicture = (picture: Size): Rect =>
  centreIn(MIDDLE, picture);

export interface PlateBoard {
  /** Takes the first free inside corner, clockwise from corner `turn`. Corner 0 is top left. */
  atCorner(
    text: string,
    frame: Rect,
    turn: number,
    avoid?: Rect,
  ): Plate | undefined;
  /** Takes the free place nearest to `y`, centred on `x`. */
  inColumn(text: string, x: number, y: number): Plate | undefined;
  /** A board with the same places taken, for a label that will not stay. */
  copy(): PlateBoard;
}

/** Hands out places for labels: inside the picture, off its middle and clear of one another. */
export const plateBoard = (picture: Size, reserved: Rect[]): PlateBoard => {
  const taken = [middleOfPicture(picture), ...reserved];

  const take = (
    text: string,
    spots: [x: number, y: number][],
    avoid?: Rect,
  ): Plate | undefined => {
    const width = plateWidth(text);
    for (const [x, y] of spots) {
      const plate = {text, x, y, width, height: PLATE_HEIGHT};
      const inside =
        x >= 0 &&
        y >= 0 &&
        x + width <= picture.width &&
        y + PLATE_HEIGHT <= picture.height;
      if (
        inside &&
        !(avoid && overlaps(avoid, plate, PLATE_GAP)) &&
        !taken.some(other => overlaps(other, plate, PLATE_GAP))
      ) {
        taken.push(plate);
        return plate;
      }
    }
  };

  return {
    atCorner: (text, {x, y, width, height}, turn, avoid) => {
      const right = x + width - plateWidth(text);
      const bottom = y + height - PLATE_HEIGHT;
      const corners: [number, number][] = [
        [x, y],
        [right, y],
        [right, bottom],
        [x, bottom],
      ];
      return take(
        text,
        corners.map((_, step) => corners[(turn + step) % 4]),
        avoid,
      );
    },
    inColumn: (text, x, y) => {
      const width = plateWidth(text);
      const left = Math.max(0, Math.min(x - width / 2, picture.width - width));
      const nearest = Math.max(0, Math.min(y, picture.height - PLATE_HEIGHT));
      for (let away = 0; away < picture.height; away += PLATE_GAP) {
        const plate = take(text, [
          [left, nearest + away],
          [left, nearest - away],
        ]);
        if (plate) {
          return plate;
        }
      }
    },
    copy: () => plateBoard(picture, taken),
  };
};
