import type {Gate} from '../../typings/camera';

export interface Focus {
  focalMm: number;
  stop: number;
  /** In metres, and beyond the focal length. */
  distance: number;
  cocMm: number;
}

/** In metres. `far` is null when the depth reaches infinity. */
export interface DepthOfField {
  near: number;
  far: number | null;
  hyperfocal: number;
}

/** In mm, from the physical gate, before any desqueeze. */
export const circleOfConfusion = ({sensorWmm, sensorHmm}: Gate): number =>
  Math.hypot(sensorWmm, sensorHmm) / 1500;

export const depthOfField = ({
  focalMm,
  stop,
  distance,
  cocMm,
}: Focus): DepthOfField => {
  const focal = focalMm / 1000;
  const hyperfocal = focalMm ** 2 / (stop * cocMm) / 1000 + focal;
  const reach = distance * (hyperfocal - focal);
  return {
    near: reach / (hyperfocal + distance - 2 * focal),
    far: distance < hyperfocal ? reach / (hyperfocal - distance) : null,
    hyperfocal,
  };
};
