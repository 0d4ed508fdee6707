import type {SkyPosition} from '../../typings/sky';
import {RADIANS} from '../geo/angles';

/** Degrees by which air lifts a body (Meeus 16.4), held constant below the horizon as in suncalc. */
export const refraction = (elevation: number): number => {
  const above = Math.max(0, elevation);
  return 1.02 / 60 / Math.tan((above + 10.26 / (above + 5.1)) * RADIANS);
};

/** Where a body is seen, through the air. */
export const apparent = ({azimuth, elevation}: SkyPosition): SkyPosition => ({
  azimuth,
  elevation: elevation + refraction(elevation),
});
