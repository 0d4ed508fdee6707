import {
  CommonResolutions,
  VisionCamera,
  type CameraOutput,
  type CameraOutputConfiguration,
  type CameraPhotoOutput,
  type CameraVideoOutput,
  type Constraint,
} from 'react-native-vision-camera';

// Both are 4:3, the whole sensor, because iOS picks one format for every output.
export const createPhotoOutput = (): CameraPhotoOutput =>
  VisionCamera.createPhotoOutput({
    targetResolution: CommonResolutions.UHD_4_3,
    containerFormat: 'jpeg',
    quality: 0.95,
    qualityPrioritization: 'balanced',
  });

export const createVideoOutput = (enableAudio: boolean): CameraVideoOutput =>
  VisionCamera.createVideoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    fileType: 'mp4',
    enableAudio,
  });

export const attached = (
  ...outputs: CameraOutput[]
): CameraOutputConfiguration[] =>
  outputs.map(output => ({output, mirrorMode: 'auto'}));

/** Stabilisation crops the picture by an amount that no phone reports. */
export const constraintsFor = (
  photo: CameraPhotoOutput,
  video: CameraVideoOutput,
): Constraint[] => [
  {videoStabilizationMode: 'off'},
  {previewStabilizationMode: 'off'},
  {resolutionBias: photo},
  {resolutionBias: video},
];
