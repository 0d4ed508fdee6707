import {useCallback, useState} from 'react';
import {
  Dimensions,
  Platform,
  useWindowDimensions,
  type LayoutChangeEvent,
} from 'react-native';
import type {Size} from '../typings/geometry';

/** A view's size, or null until it is laid out. */
export const useMeasure = (): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] => {
  // A turn reaches `isUpright` by another route than the layout, and may come after it.
  useWindowDimensions();
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({nativeEvent: {layout}}: LayoutChangeEvent) => {
    const {width, height} = layout;
    // A hidden view measures nothing, and keeps the size that it had.
    if (width >= 1 && height >= 1) {
      setSize(last =>
        last?.width === width && last.height === height
          ? last
          : {width, height},
      );
    }
  }, []);
  return [size, onLayout];
};

/**
 * Whether the camera's long side is vertical, given a whole screen's size. On a phone the
 * display decides, since a keyboard or a split screen can change the window's shape.
 */
export const isUpright = (screen: Size): boolean => {
  const {width, height} =
    Platform.OS === 'web' ? screen : Dimensions.get('screen');
  return height >= width;
};
