import {useRef} from 'react';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {
  magnify,
  moveLine,
  nearestLine,
  type Marking,
} from '../../core/calibration/marking';
import type {Rect} from '../../typings/geometry';

/**
 * In the whole picture the nearest line comes to the finger, and lifting it magnifies that spot.
 * Under the magnifier the line moves by as much as the finger, which can then stay clear of the edge.
 */
export const useLineDrag = (
  marking: Marking,
  feed: Rect,
  onChange: (change: (marking: Marking) => Marking) => void,
): PanGesture => {
  const grabbed = useRef({side: marking.selected, offset: 0});
  const acrossAt = (x: number) => (x - feed.x) / feed.width;
  const follow = ({x}: {x: number}) => {
    const {side, offset} = grabbed.current;
    onChange(now => moveLine(now, side, acrossAt(x) + offset));
  };
  return Gesture.Pan()
    .withTestId('edge-drag')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({x}) => {
      const {magnified, edges, selected} = marking;
      grabbed.current = magnified
        ? {side: selected, offset: edges[selected] - acrossAt(x)}
        : {side: nearestLine(edges, acrossAt(x)), offset: 0};
    })
    .onUpdate(follow)
    .onFinalize(touch => {
      follow(touch);
      onChange(now =>
        magnify(
          now,
          now.magnified ? undefined : (touch.y - feed.y) / feed.height,
        ),
      );
    });
};
