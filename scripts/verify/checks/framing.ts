import {centreIn, extract, fitRatio} from '../../../core/optics/framing';
import {desqueeze} from '../../../core/optics/gate';
import type {Check, Row} from '../check';

const TOLERANCE_PX = 3;

/** Our answer for each expected column, in stored (squeezed) pixels. */
const frame = (row: Row): Record<string, number> => {
  const squeeze = Number(row.squeeze);
  const canvas = desqueeze(
    {sensorWmm: Number(row.canvas_w), sensorHmm: Number(row.canvas_h)},
    squeeze,
  );
  const protection = fitRatio(
    canvas,
    Number(row.aspect_w) / Number(row.aspect_h),
  );
  const framed = centreIn(
    extract(protection, 100 * (1 - Number(row.protection))),
    canvas,
  );
  return {
    frame_w: framed.width / squeeze,
    frame_h: framed.height,
    frame_x: framed.x / squeeze,
    frame_y: framed.y,
    protection_w: protection.width / squeeze,
    protection_h: protection.height,
  };
};

export const checks: Check[] = [
  {
    files: ['framing.csv'],
    run: rows => {
      const errors = rows.flatMap((row, index) =>
        Object.entries(frame(row))
          .filter(([column]) => row[column] !== '')
          .map(([column, ours]) => ({
            pixels: Math.abs(ours - Number(row[column])),
            line: `row ${index + 1} ${column}: ${ours.toFixed(1)}, expected ${
              row[column]
            }`,
          })),
      );
      return {
        compared: errors.length,
        worst: `${Math.max(0, ...errors.map(({pixels}) => pixels)).toFixed(
          2,
        )} px`,
        misses: errors
          .filter(({pixels}) => !(pixels <= TOLERANCE_PX))
          .map(({line}) => line),
      };
    },
  },
];
