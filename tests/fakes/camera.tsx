import {useEffect, useImperativeHandle} from 'react';
import {View} from 'react-native';
import type {
  CameraAccess,
  CameraPort,
  FeedHandle,
  FeedProps,
} from '../../device/ports/camera';
import type {Point} from '../../typings/geometry';
import type {PhoneLens} from '../../typings/viewfinder';

const lens = (id: string, name: string, degrees: number): PhoneLens => ({
  id,
  name,
  tangent: Math.tan((degrees * Math.PI) / 360),
  aspect: 4 / 3,
  maxZoom: 8,
  trust: 'reported',
});

export interface FakeCamera extends CameraPort {
  /** Tests set these before the screen opens. */
  granted: CameraAccess;
  answer: CameraAccess;
  lenses: PhoneLens[];
  shooting: Pick<FeedHandle, 'takePhoto' | 'startClip'>;
  /** The mounted feed's props, or null while the camera is off. */
  feed: FeedProps | null;
  mounts: number;
  focused: {point: Point; lock: boolean} | null;
}

const unscripted = () => {
  throw new Error('Set camera.shooting first');
};

/** A three-lens phone whose feed follows at once. */
export const fakeCamera = (): FakeCamera => {
  const camera: FakeCamera = {
    granted: 'granted',
    answer: 'granted',
    lenses: [
      lens('ultra', '0.5×', 104),
      lens('main', '1×', 70),
      lens('tele', '3×', 26),
    ],
    shooting: {takePhoto: unscripted, startClip: unscripted},
    feed: null,
    mounts: 0,
    focused: null,
    access: async () => camera.granted,
    requestAccess: async () => (camera.granted = camera.answer),
    listLenses: async () => camera.lenses,
    Feed: function Feed(props) {
      const {ref, lensId, zoom, onFeed} = props;
      useImperativeHandle(
        ref,
        () => ({
          focusAt: async (point, lock) => !!(camera.focused = {point, lock}),
          releaseFocus: () => (camera.focused = null),
          takePhoto: () => camera.shooting.takePhoto(),
          startClip: () => camera.shooting.startClip(),
        }),
        [],
      );
      useEffect(() => {
        camera.feed = props;
      });
      useEffect(() => {
        camera.mounts++;
        return () => {
          camera.feed = null;
        };
      }, []);
      useEffect(() => {
        const shown = camera.lenses.find(({id}) => id === lensId);
        onFeed(shown ? {lens: shown, zoom} : null);
      }, [lensId, zoom, onFeed]);
      return <View testID="feed" />;
    },
  };
  return camera;
};
