import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {spokenName} from '../../components/captures/describeCapture';
import {useKeptUri} from '../../components/captures/useLoaded';
import type {Capture, Shot} from '../../typings/capture';
import type {Size} from '../../typings/geometry';
import {ClipView} from './ClipView';
import {Unshowable} from './Unshowable';

interface CapturePictureProps {
  capture: Capture;
  /** Undefined while it is read. */
  shot: Shot | null | undefined;
  room: Size;
}

export const CapturePicture = ({capture, shot, room}: CapturePictureProps) => {
  const uri = useKeptUri(capture.fileUri);
  const [broken, setBroken] = useState(false);
  const onError = () => setBroken(true);
  if (broken || uri === null) {
    return <Unshowable />;
  }
  if (!uri) {
    return null;
  }
  if (capture.type === 'video') {
    return shot === undefined ? null : (
      <ClipView uri={uri} shot={shot} room={room} onError={onError} />
    );
  }
  return (
    <Image
      testID="capture"
      accessible
      aria-label={spokenName(capture)}
      source={{uri}}
      resizeMode="contain"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};
