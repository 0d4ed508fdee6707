import {format} from 'date-fns/format';
import type {Capture} from '../../typings/capture';
import {safeFileName} from '../fileName';
import {mountedLensName} from '../optics/lenses';
import {keptNames} from './keptNames';

// Leaves room in a file name for the lens, angle and time that follow.
const CAMERA_LETTERS = 30;

const stemOf = (capture: Capture): string => {
  const {cameraName, focalMm, squeeze, hfovDeg, framing} = capture;
  const time = format(capture.takenAt, 'yyyy-MM-dd HH.mm.ss');
  if (framing === 'unframed') {
    return `Not framed to the gate ${time}`;
  }
  const camera = [...cameraName].slice(0, CAMERA_LETTERS).join('');
  const lens = mountedLensName(focalMm, squeeze)
    .replace(' mm', 'mm')
    .replace('×', 'x');
  const kind = framing === 'compare' ? ' compare' : '';
  return `${camera} ${lens} ${hfovDeg.toFixed(1)}deg${kind} ${time}`;
};

/** What sharing sends, under names that all differ. A clip goes with its stamped still. */
export const sharedFiles = (
  captures: Capture[],
): {name: string; fileName: string}[] => {
  const uses = new Map<string, number>();
  return captures.flatMap(capture => {
    const base = stemOf(capture);
    const use = (uses.get(base) ?? 0) + 1;
    uses.set(base, use);
    const stem = use > 1 ? `${base} (${use})` : base;
    const names = keptNames(capture.id);
    const still = {name: names.still, fileName: safeFileName(stem, 'jpg')};
    if (capture.type === 'photo') {
      return [still];
    }
    return capture.framing === 'unframed'
      ? [{name: names.clip, fileName: safeFileName(stem, 'mp4')}]
      : [
          {
            name: names.clip,
            fileName: safeFileName(`${stem} uncropped`, 'mp4'),
          },
          still,
        ];
  });
};
