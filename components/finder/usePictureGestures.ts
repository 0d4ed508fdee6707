import {useEffect, useMemo} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {useDevice} from '../../helpers/device';
import {useLatest} from '../../helpers/latest';
import type {LensControls} from '../../helpers/lensSelection';
import {useOnShow} from '../../helpers/navigation';
import type {Point} from '../../typings/geometry';

const HOLD_MS = 450;
const TAP_SLOP = 12;
const WHEEL_REST_MS = 300;

/** Tap, hold and pinch on the picture. A mouse wheel pinches too. */
export const usePictureGestures = (
  {pinchBy, release}: LensControls,
  onTap: (point: Point) => void,
  onHold?: (point: Point) => void,
): ComposedGesture => {
  const {system} = useDevice();
  const showing = useOnShow();
  const tap = useLatest(({x, y}: Point) => onTap({x, y}));
  const hold = useLatest(({x, y}: Point) => onHold?.({x, y}));

  useEffect(() => {
    if (!showing) {
      return;
    }
    let rest: ReturnType<typeof setTimeout>;
    const stop = system.watchWheel?.(factor => {
      pinchBy(factor);
      clearTimeout(rest);
      rest = setTimeout(release, WHEEL_REST_MS);
    });
    return () => {
      stop?.();
      release();
    };
  }, [system, showing, pinchBy, release]);

  return useMemo(() => {
    let fingers = 0;
    const count = ({numberOfTouches}: {numberOfTouches: number}) => {
      fingers = Math.max(fingers, numberOfTouches);
    };
    // Two resting fingers are a pinch that has not moved yet.
    const withOneFinger = (act: (point: Point) => void) => (point: Point) =>
      fingers < 2 && act(point);
    return Gesture.Race(
      Gesture.Pinch()
        .withTestId('pinch')
        .runOnJS(true)
        .onTouchesDown(event => {
          fingers = event.numberOfTouches === 1 ? 1 : fingers;
          count(event);
        })
        .onChange(({scaleChange}) => scaleChange > 0 && pinchBy(scaleChange))
        .onFinalize(release),
      Gesture.LongPress()
        .withTestId('hold')
        .runOnJS(true)
        .minDuration(HOLD_MS)
        .onStart(withOneFinger(hold)),
      Gesture.Tap()
        .withTestId('tap')
        .runOnJS(true)
        .maxDistance(TAP_SLOP)
        .onStart(withOneFinger(tap)),
    );
  }, [pinchBy, release, tap, hold]);
};
