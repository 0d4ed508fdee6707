import {Platform} from 'react-native';
import {VisionCamera, type CameraDevice} from 'react-native-vision-camera';
import type {PhoneLens} from '../../../typings/viewfinder';
import {androidAngle, iosAngle, LENS_KINDS, type LensKind} from './lensAngle';
import {
  attached,
  constraintsFor,
  createPhotoOutput,
  createVideoOutput,
} from './outputs';

/** What a running camera says of itself, which is guessed for one that is not open. */
export interface StreamFacts {
  description: string;
  correctsDistortion: boolean;
  aspect: number;
  maxZoom: number;
}

export interface BackLens {
  device: CameraDevice;
  /** The camera's own zoom while this lens is at zoom 1. */
  baseZoom: number;
  listed: PhoneLens;
  refined(facts: StreamFacts): PhoneLens;
}

export const USUAL_ASPECT = 4 / 3;
// At zoom 1 Android changes to the main lens, which has its own calibration.
const LAST_ULTRA_WIDE_ZOOM = 0.95;

const backLens = (
  device: CameraDevice,
  baseZoom: number,
  description: string,
  refined: BackLens['refined'],
): BackLens => ({
  device,
  baseZoom,
  refined,
  listed: refined({
    description,
    correctsDistortion: device.supportsDistortionCorrection,
    aspect: USUAL_ASPECT,
    maxZoom: device.maxZoom,
  }),
});

/** Single lenses only: a virtual camera changes lens when it likes. */
const iosLenses = async (devices: CameraDevice[]): Promise<BackLens[]> => {
  const photo = createPhotoOutput();
  const video = createVideoOutput(false);
  const singles = devices.filter(
    ({position, type, isVirtualDevice}) =>
      position === 'back' && !isVirtualDevice && type in LENS_KINDS,
  );
  const found = await Promise.all(
    singles.map(async device => {
      const kind = device.type as LensKind;
      const angleOf = (description: string, corrects: boolean) =>
        iosAngle(kind, description, corrects, device.focalLength);
      const description = await VisionCamera.resolveConstraints(
        device,
        attached(photo, video),
        constraintsFor(photo, video),
      ).then(
        config => config.toString(),
        () => '',
      );
      const {tangent} = angleOf(
        description,
        device.supportsDistortionCorrection,
      );
      return {device, kind, description, tangent, angleOf};
    }),
  );
  const main = found.find(({kind}) => kind === 'wide-angle') ?? found[0];
  return found
    .sort((a, b) => b.tangent - a.tangent)
    .map(({device, description, tangent, angleOf}) =>
      backLens(device, 1, description, facts => ({
        ...angleOf(facts.description, facts.correctsDistortion),
        id: device.id,
        name: `${Math.round((2 * main.tangent) / tangent) / 2}×`,
        aspect: facts.aspect,
        maxZoom: Math.max(facts.maxZoom, 1),
      })),
    );
};

/** One camera, which reaches its ultra-wide lens by zooming below 1. */
const androidLenses = (device: CameraDevice): BackLens[] => {
  const sensor = device.toString();
  const lensFrom = (baseZoom: number, id: string, lastZoom: number) =>
    backLens(device, baseZoom, sensor, ({aspect, maxZoom}) => {
      const {tangent, trust} = androidAngle(sensor, aspect, device.focalLength);
      return {
        id,
        name: `${Math.round(baseZoom * 10) / 10}×`,
        tangent: tangent / baseZoom,
        trust,
        aspect,
        maxZoom: Math.max(Math.min(maxZoom, lastZoom) / baseZoom, 1),
      };
    });
  const {id, minZoom} = device;
  const main = lensFrom(1, id, Infinity);
  return minZoom > 0 && minZoom < LAST_ULTRA_WIDE_ZOOM
    ? [lensFrom(minZoom, `${id}-ultra-wide`, LAST_ULTRA_WIDE_ZOOM), main]
    : [main];
};

let known: BackLens[] = [];

/** Widest first. */
export const backLenses = async (): Promise<BackLens[]> => {
  if (!known.length) {
    const factory = await VisionCamera.createDeviceFactory();
    if (Platform.OS === 'ios') {
      known = await iosLenses(factory.cameraDevices);
    } else {
      const device = factory.getDefaultCamera('back');
      known = device ? androidLenses(device) : [];
    }
  }
  return known;
};
