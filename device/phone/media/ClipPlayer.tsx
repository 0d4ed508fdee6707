import Video, {ViewType} from 'react-native-video';
import type {ClipPlayerProps} from '../../ports/media';

export const ClipPlayer = ({
  uri,
  width,
  height,
  paused,
  onProgress,
  onError,
}: ClipPlayerProps) => (
  <Video
    source={{uri}}
    style={{width, height}}
    resizeMode="contain"
    // Android's default surface ignores its parent's clipping.
    viewType={ViewType.TEXTURE}
    repeat
    paused={paused}
    ignoreSilentSwitch="ignore"
    progressUpdateInterval={100}
    onProgress={({currentTime, seekableDuration}) =>
      onProgress(currentTime / seekableDuration || 0)
    }
    onError={onError}
  />
);
