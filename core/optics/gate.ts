import type {Gate} from '../../typings/camera';
import type {Size} from '../../typings/geometry';

const FULL_FRAME_DIAGONAL_MM = 43.27;

/** The gate as it is viewed, in mm: an anamorphic lens widens it. */
export const desqueeze = (gate: Gate, squeeze: number): Size => ({
  width: gate.sensorWmm * squeeze,
  height: gate.sensorHmm,
});

/** What a lens takes in at a distance of 1: twice the tangent of each half angle. */
export const fieldOf = (gate: Gate, focalMm: number, squeeze: number): Size => {
  const {width, height} = desqueeze(gate, squeeze);
  return {width: width / focalMm, height: height / focalMm};
};

/** Degrees across one side of a field. */
export const angleAcross = (side: number): number =>
  (2 * Math.atan(side / 2) * 180) / Math.PI;

/** The tangent of half an angle of view, given in degrees. */
export const tangentOf = (degrees: number): number =>
  Math.tan((degrees * Math.PI) / 360);

/** The focal length, in mm, with the same diagonal angle on a 36 × 24 mm frame. */
export const fullFrameEquivalent = (
  gate: Gate,
  focalMm: number,
  squeeze: number,
): number => {
  const {width, height} = desqueeze(gate, squeeze);
  return (focalMm * FULL_FRAME_DIAGONAL_MM) / Math.hypot(width, height);
};
