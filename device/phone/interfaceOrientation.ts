import {VisionCamera, type CameraOrientation} from 'react-native-vision-camera';

/** The way that the screens are turned, which under rotation lock is not the way that the phone is. */
export const watchInterfaceOrientation = (
  listener: (orientation: CameraOrientation) => void,
): (() => void) => {
  const manager = VisionCamera.createOrientationManager('interface');
  manager.startOrientationUpdates(listener);
  return () => manager.stopOrientationUpdates();
};
