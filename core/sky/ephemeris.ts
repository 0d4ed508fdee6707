import {getMoonPosition, getPosition} from 'suncalc';
import {RADIANS} from '../geo/angles';
import {refraction} from './refraction';

export type Body = 'sun' | 'moon';

/** Where a body is from the Earth's centre. Each figure changes smoothly, wherever the observer is. */
export interface Geocentric {
  /** Degrees west of Greenwich. */
  hourAngle: number;
  declination: number;
  /** The Earth's equatorial radius over the body's distance. */
  nearness: number;
}

const EARTH_RADIUS_KM = 6378.14;
const SUN_NEARNESS = EARTH_RADIUS_KM / 149597871;

/** Finds the x for which x + shift(x) is `shifted`. Each pass gains nearly a digit. */
const undo = (shift: (degrees: number) => number, shifted: number): number => {
  let degrees = shifted;
  for (let pass = 0; pass < 8; pass++) {
    degrees = shifted - shift(degrees);
  }
  return degrees;
};

/**
 * suncalc gives only what an observer sees. At the North Pole that is the hour angle and
 * the declination, once its refraction and its lunar parallax are taken off again.
 */
export const geocentric = (body: Body, at: number): Geocentric => {
  if (body === 'sun') {
    const {azimuth, altitude} = getPosition(new Date(at), 90, 0);
    return {
      hourAngle: azimuth - 180,
      declination: undo(refraction, altitude),
      nearness: SUN_NEARNESS,
    };
  }
  const {azimuth, altitude, distance} = getMoonPosition(new Date(at), 90, 0);
  const nearness = EARTH_RADIUS_KM / distance;
  const parallax = (degrees: number) =>
    -Math.asin(nearness * Math.cos(degrees * RADIANS)) / RADIANS;
  return {
    hourAngle: azimuth - 180,
    declination: undo(parallax, undo(refraction, altitude)),
    nearness,
  };
};
