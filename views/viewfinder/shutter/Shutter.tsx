import type {RefObject} from 'react';
import {StyleSheet} from 'react-native';
import {Touchable} from '../../../components/Touchable';
import type {FeedHandle} from '../../../device/ports/camera';
import type {FeedState, Scene} from '../../../typings/viewfinder';

export interface Shot {
  scene: Scene;
  cameraName: string;
  modeLabel: string;
  upright: boolean;
  /** Calibrated. Null until the camera has caught up with the lens and zoom asked of it. */
  feed: FeedState | null;
}

interface ShutterProps {
  feed: RefObject<FeedHandle | null>;
  /** What the viewfinder shows at this moment. */
  currentShot: () => Shot;
  /** True when there is no camera session to shoot from. */
  failed: boolean;
  /** While busy, the lens, the phone lens and its zoom stay as they are. */
  onBusy: (busy: boolean) => void;
}

const sheet = StyleSheet.create({
  shutter: {width: 64, height: 64, borderRadius: 32, backgroundColor: 'white'},
});

export const Shutter = (_: ShutterProps) => (
  <Touchable testID="shutter" aria-label="Shutter" style={sheet.shutter} />
);
