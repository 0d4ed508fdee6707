import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import type {LensControls} from '../../helpers/lensSelection';
import type {Point} from '../../typings/geometry';
import {finderText} from './messages';
import {usePictureGestures} from './usePictureGestures';

interface PictureTouchProps {
  controls: LensControls;
  pinching: boolean;
  comparing: boolean;
  /** True while long lenses share a chip. */
  grouped: boolean;
  onTap: (point: Point) => void;
  onHold: (point: Point) => void;
  /** For a screen reader, which cannot aim a tap. */
  onSpoken: (action: string) => void;
}

/** The surface that takes the picture's gestures. Nothing in it changes on a lens switch. */
export const PictureTouch = memo(
  ({
    controls,
    pinching,
    comparing,
    grouped,
    onTap,
    onHold,
    onSpoken,
  }: PictureTouchProps) => (
    <GestureDetector
      gesture={usePictureGestures(controls, pinching, onTap, onHold)}>
      <View
        accessible
        role="img"
        aria-label={finderText(comparing ? 'picture.compare' : 'picture.one')}
        accessibilityActions={[
          {
            name: 'activate',
            label: finderText(
              comparing ? 'picture.lookThrough' : 'picture.focus',
            ),
          },
          ...(grouped
            ? [{name: 'zoomIn', label: finderText('picture.zoomIn')}]
            : []),
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          onSpoken(nativeEvent.actionName)
        }
        onAccessibilityTap={() => onSpoken('activate')}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  ),
);
