import type {LensCalibration, PhoneLens} from '../../typings/viewfinder';
import {calibrationKey} from '../viewfinder/phoneLens';

/** The key of a listed lens's calibration. Its stream's shape is a guess until it opens, so one kept for another shape counts. */
export const keptKey = (
  lens: PhoneLens,
  calibrations: Record<string, LensCalibration>,
): string => {
  const listed = calibrationKey(lens);
  const kept = Object.keys(calibrations).filter(key =>
    key.startsWith(`${lens.id}@`),
  );
  return kept.includes(listed) ? listed : kept[0] ?? listed;
};
