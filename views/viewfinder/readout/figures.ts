import {scaleSize} from '../../../core/optics/framing';
import {
  angleAcross,
  fieldOf,
  fullFrameEquivalent,
} from '../../../core/optics/gate';
import {trimDecimals} from '../../../core/units/decimals';
import {formatLength} from '../../../core/units/length';
import {mainFrameIn} from '../../../core/viewfinder/frameLines';
import type {Stop} from '../../../core/viewfinder/stops';
import type {FinderState} from '../../../store/finder';
import type {Gate} from '../../../typings/camera';
import type {Size} from '../../../typings/geometry';
import type {Units} from '../../../typings/settings';

const angles = ({width, height}: Size) =>
  `${angleAcross(width).toFixed(1)}° × ${angleAcross(height).toFixed(1)}°`;

/** Whole metres or inches are too coarse for an insert, and decimals are noise on a wide shot. */
const lengths = ({width, height}: Size, units: Units) => {
  const places = height < 0.1 ? 3 : width < 10 ? 2 : 1;
  return `${formatLength(width, units, places).replace(
    ' m',
    '',
  )} × ${formatLength(height, units, places)}`;
};

export const figuresFor = (
  gate: Gate,
  {focalMm, squeeze}: Stop,
  finder: FinderState,
  units: Units,
): Record<'gateAngles' | 'frameAngles' | 'fullFrame' | 'frameSize', string> => {
  const field = fieldOf(gate, focalMm, squeeze);
  const frame = mainFrameIn(field, finder);
  return {
    gateAngles: angles(field),
    frameAngles: angles(frame),
    fullFrame: `${trimDecimals(
      fullFrameEquivalent(gate, focalMm, squeeze),
      1,
    )} mm`,
    frameSize: lengths(scaleSize(frame, finder.subjectDistanceM), units),
  };
};
