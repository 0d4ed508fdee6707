/** The inverse square law, in the unit that `light` is in. */
export const lightAt = (light: number, from: number, to: number): number =>
  light * (from / to) ** 2;

/** Where the light has changed by some stops. Negative is darker, and further. */
export const distanceForStops = (from: number, stops: number): number =>
  from / Math.SQRT2 ** stops;
