import {magvar} from 'magvar';
import type {Coordinates} from '../../typings/place';

/** The years that the World Magnetic Model 2025 covers. Outside them the nearest serves. */
const MODEL_YEARS = {first: 2025, last: 2029.99};
const YEAR_MS = 365.2425 * 86400000;

/** Degrees to add to a magnetic heading to make it true. */
export const magneticDeclination = (
  {lat, lon}: Coordinates,
  at: number,
): number => {
  const year = 1970 + at / YEAR_MS;
  const {first, last} = MODEL_YEARS;
  return magvar(lat, lon, 0, Math.max(first, Math.min(last, year)));
};
