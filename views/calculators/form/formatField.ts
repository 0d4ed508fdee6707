import {formatOfMode} from '../../../core/optics/format';
import {findCamera, findMode} from '../../../data/cameras/catalogue';
import type {Format} from '../../../typings/camera';
import type {Choice} from './worksheet';

export const formatKey = (cameraId: string, modeId: string): string =>
  `${cameraId} ${modeId}`;

/** For a key made from the camera table. */
export const formatOfKey = (key: string): Format & {squeeze: number} => {
  const [cameraId, modeId] = key.split(' ');
  const mode = findMode(cameraId, modeId)!;
  return {...formatOfMode(findCamera(cameraId)!, mode), squeeze: mode.squeeze};
};

/** Any camera and mode in the table. Choosing one leaves the active format alone. */
export const formatField = (
  label: string,
  preset: string,
): Choice<ReturnType<typeof formatOfKey>> => ({
  label,
  control: {kind: 'format'},
  preset,
  read: key => ({value: formatOfKey(key)}),
});
