import {useRef} from 'react';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {
  magnify,
  moveLine,
  nearestLine,
  slideMagnifier,
  type Marking,
} from '../../core/calibration/marking';
import {useLatest} from '../../helpers/latest';
import type {Point, Rect} from '../../typings/geometry';

/**
 * In the whole picture the nearest line comes to the finger, and lifting the finger magnifies it. Under the
 * magnifier the line moves by as much as the finger, which can stay clear of it, and the picture slides up and down.
 */
export const useLineDrag = (
  marking: Marking,
  feed: Rect,
  onChange: (marking: Marking) => void,
): PanGesture => {
  const start = useRef({marking, feed, touch: {x: 0, y: 0}});
  // A gesture's callbacks are replaced a moment after each render.
  const begin = useLatest((touch: Point) => {
    start.current = {marking, feed, touch};
  });
  const dragged = ({x, y}: Point): Marking => {
    const {marking: before, feed: drawn, touch} = start.current;
    const {magnified, edges, selected, centre} = before;
    const acrossAt = (at: number) => (at - drawn.x) / drawn.width;
    return magnified
      ? slideMagnifier(
          moveLine(
            before,
            selected,
            edges[selected] + (x - touch.x) / drawn.width,
          ),
          centre.y - (y - touch.y) / drawn.height,
        )
      : moveLine(before, nearestLine(edges, acrossAt(touch.x)), acrossAt(x));
  };
  return Gesture.Pan()
    .withTestId('edge-drag')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(begin)
    .onUpdate(touch => onChange(dragged(touch)))
    .onFinalize(touch => onChange(magnify(dragged(touch))));
};
