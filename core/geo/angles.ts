export const RADIANS = Math.PI / 180;

/** Into 0 up to 360. */
export const wrapBearing = (degrees: number): number =>
  ((degrees % 360) + 360) % 360;

/** Into −180 up to 180. */
export const wrapSigned = (degrees: number): number =>
  degrees - 360 * Math.round(degrees / 360);
