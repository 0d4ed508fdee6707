import {act, cleanup} from '@testing-library/react-native';
import {useEffect} from 'react';
import {View} from 'react-native';
import {onPhone} from './onPhone';
import {fakeVisionCamera} from './visionCamera';

export const settle = () =>
  act(async () => {
    for (let turn = 0; turn < 20; turn++) {
      await new Promise(setImmediate);
    }
  });

const NativePreviewView = ({hybridRef, ...props}) => {
  useEffect(
    () => hybridRef.f({createMeteringPoint: (x, y) => ({x, y})}),
    [hybridRef],
  );
  return <View testID="preview" {...props} />;
};

// The adapter's closing jobs must end before the next test swaps its libraries.
afterEach(async () => {
  cleanup();
  await settle();
});

/** The real adapter over one platform's fake of its library. */
export const cameraOnPhone = (platform, state) => {
  const {phone, factory} = fakeVisionCamera(platform, state);
  onPhone(platform, {
    'react-native-nitro-modules': {callback: f => ({f})},
    'react-native-vision-camera': {
      VisionCamera: factory,
      CommonResolutions: {},
      NativePreviewView,
    },
  });
  const camera =
    require('../../../device/phone/camera/phoneCamera').phoneCamera;

  return {phone, camera};
};
