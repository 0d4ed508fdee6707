import type {PhoneLens} from '../../typings/viewfinder';
import type {NumberRule} from '../input/rules';
import {METRES_PER_INCH} from '../units/length';

/** Something flat that faces the camera. Its distance is taken along the lens's axis. */
export interface Target {
  widthM: number;
  distanceM: number;
}

/** The long edge of each sheet. */
export const PAPER_WIDTH_M = {a4: 0.297, letter: 11 * METRES_PER_INCH};

export const TARGET_WIDTH: NumberRule = {kind: 'distance', min: 0.05, max: 100};
export const TARGET_DISTANCE: NumberRule = {
  kind: 'distance',
  min: 0.1,
  max: 500,
};

// Large enough to measure well, yet inside the short side and clear of the distorted corners.
const SHARE_OF_LONG_SIDE = 0.4;

export const suitableDistance = (
  widthM: number,
  {tangent}: PhoneLens,
): number => widthM / (2 * tangent * SHARE_OF_LONG_SIDE);
