import type {Size} from '../../typings/geometry';

export const diagonalOf = ({width, height}: Size): number =>
  Math.hypot(width, height);

/** The focal lengths, in mm, that give a field on another desqueezed gate. They agree only when the shapes do. */
export const matchField = (field: Size, gate: Size) => ({
  width: gate.width / field.width,
  height: gate.height / field.height,
  diagonal: diagonalOf(gate) / diagonalOf(field),
});
