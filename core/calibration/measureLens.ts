import type {FeedState, LensCalibration} from '../../typings/viewfinder';
import {feedField} from '../viewfinder/phoneLens';
import type {Target} from './target';

export type Side = 'left' | 'right';

/** Where the target's edges are, from 0 to 1 across the feed. */
export type Edges = Record<Side, number>;

export interface LensMeasurement extends LensCalibration {
  /** Why it must not be kept. */
  refusal?: 'tooSmall' | 'implausible';
}

/** Each line, as a share of the feed's long side: about a pixel of a preview stream. */
const LINE_ERROR = 1 / 1500;
const WIDTH_ERROR_M = 0.0005;
/** Where in the phone the lens's pupil lies. */
const PUPIL_ERROR_M = 0.002;
const TAPE_ERROR = 0.001;
/** A target turned 3° from square. */
const TURN_ERROR = 1 - Math.cos((3 * Math.PI) / 180);

const WORST_UNCERTAINTY = 0.03;

// Phones have been seen 20% out. A sheet held the wrong way up is 29% (Letter) or 41% (A4) out.
const WORST_RATIO = {reported: 1.27, estimated: 2.5};

/** Finds the lens's tangent from a target's edges. `feed` carries the phone's own figure, never a calibrated one. */
export const measureLens = (
  {widthM, distanceM}: Target,
  {left, right}: Edges,
  {lens, zoom}: FeedState,
  upright: boolean,
): LensMeasurement => {
  const {width, height} = feedField({lens, zoom}, upright);
  const shareOfLongSide =
    (Math.abs(right - left) * width) / Math.max(width, height);
  const tangent = (zoom * widthM) / distanceM / shareOfLongSide / 2;
  const uncertainty = Math.hypot(
    (Math.SQRT2 * LINE_ERROR) / shareOfLongSide,
    WIDTH_ERROR_M / widthM,
    PUPIL_ERROR_M / distanceM,
    TAPE_ERROR,
    TURN_ERROR,
  );
  const ratio = tangent / lens.tangent;
  const measured = {tangent, uncertainty};
  if (uncertainty > WORST_UNCERTAINTY) {
    return {...measured, refusal: 'tooSmall'};
  }
  const worst =
    WORST_RATIO[lens.trust === 'estimated' ? 'estimated' : 'reported'];
  return Math.max(ratio, 1 / ratio) > worst
    ? {...measured, refusal: 'implausible'}
    : measured;
};
