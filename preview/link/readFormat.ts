import {GATE_SIDE} from '../../core/input/rules';
import {formatOfGate, formatOfMode} from '../../core/optics/format';
import {CAMERAS} from '../../data/cameras/catalogue';
import type {CameraModel, Format} from '../../typings/camera';
import {previewText} from '../messages';
import {
  BadLink,
  numberIn,
  quoted,
  sameName,
  type LinkParameters,
} from './parameters';

interface LinkedFormat {
  format: Format;
  squeeze: number;
}

const MODES_LISTED = 8;

const listModes = ({modes}: CameraModel): string => {
  const listed = modes
    .slice(0, MODES_LISTED)
    .map(({label}) => `“${label}”`)
    .join(', ');
  const count = modes.length - MODES_LISTED;
  return count > 0
    ? previewText('link.moreModes', {modes: listed, count})
    : listed;
};

const readCamera = (cameraName: string, modeName = ''): LinkedFormat => {
  const camera = CAMERAS.find(
    ({maker, name}) =>
      sameName(name, cameraName) || sameName(maker + name, cameraName),
  );
  if (!camera) {
    throw new BadLink(
      'camera',
      previewText('link.unknownCamera', {text: quoted(cameraName)}),
    );
  }
  const mode = camera.modes.find(
    ({label}) => !modeName || sameName(label, modeName),
  );
  if (!mode) {
    throw new BadLink(
      'mode',
      previewText('link.unknownMode', {
        camera: camera.name,
        text: quoted(modeName),
        modes: listModes(camera),
      }),
    );
  }
  return {format: formatOfMode(camera, mode), squeeze: mode.squeeze};
};

const readGate = (text: string): LinkedFormat => {
  const sides = text.split(/[x×]/i);
  if (sides.length !== 2 || !sides.every(side => side.trim())) {
    throw new BadLink(
      'gate',
      previewText('link.notAGate', {text: quoted(text)}),
    );
  }
  const [sensorWmm, sensorHmm] = sides.map(side =>
    numberIn('gate', side, GATE_SIDE),
  );
  return {
    format: formatOfGate(
      {sensorWmm, sensorHmm},
      previewText('link.customGate'),
    ),
    squeeze: 1,
  };
};

export const readFormat = (link: LinkParameters): LinkedFormat | null => {
  const [camera, mode, gate] = ['camera', 'mode', 'gate'].map(link.text);
  if (camera && gate) {
    throw new BadLink('gate', previewText('link.cameraAndGate'));
  }
  if (camera) {
    return readCamera(camera, mode);
  }
  if (mode) {
    throw new BadLink('mode', previewText('link.needsCamera'));
  }
  return gate ? readGate(gate) : null;
};
