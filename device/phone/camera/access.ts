import {VisionCamera, type PermissionStatus} from 'react-native-vision-camera';
import type {CameraAccess} from '../../ports/camera';

/**
 * Asks once a launch. Android calls a first refusal undecided, and its prompt
 * sends the app to the background and back, so a screen would ask again at once.
 */
const askedOnce = (
  status: () => PermissionStatus,
  prompt: () => Promise<boolean>,
) => {
  let asking: Promise<unknown> | undefined;
  let answered = false;
  const current = (): CameraAccess => {
    const now = status();
    if (now === 'authorized') {
      return 'granted';
    }
    return now === 'not-determined' && !answered ? 'undecided' : 'denied';
  };
  const request = async (): Promise<CameraAccess> => {
    if (current() === 'undecided') {
      await (asking ??= prompt().catch(() => false));
      answered = true;
    }
    return current();
  };
  return {current, request};
};

export const cameraAccess = askedOnce(
  () => VisionCamera.cameraPermissionStatus,
  () => VisionCamera.requestCameraPermission(),
);

export const microphoneAccess = askedOnce(
  () => VisionCamera.microphonePermissionStatus,
  () => VisionCamera.requestMicrophonePermission(),
);
