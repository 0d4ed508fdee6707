declare module 'magvar' {
  /** East-positive declination in degrees. */
  export function magvar(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    decimalYear: number,
  ): number;
}
