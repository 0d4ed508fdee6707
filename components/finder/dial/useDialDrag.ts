import {useLayoutEffect, useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useLatest} from '../../../helpers/latest';
import {CELL_SIZE} from './DialCell';

interface DialDrag {
  vertical: boolean;
  count: number;
  /** The selected cell, or null while a drag is under way. */
  restAt: number | null;
  onStart: () => void;
  onCell: (index: number) => void;
  onEnd: () => void;
}

const DRAG_SLOP = 6;
const SETTLE = {duration: 110};

/** Slides the dial's strip under the finger, off the JavaScript thread, and names each cell that reaches the middle. */
export const useDialDrag = ({
  vertical,
  count,
  restAt,
  ...handlers
}: DialDrag) => {
  // In cells.
  const position = useSharedValue(restAt ?? 0);
  const cell = useSharedValue(restAt ?? 0);
  const onStart = useLatest(handlers.onStart);
  const onCell = useLatest(handlers.onCell);
  const onEnd = useLatest(handlers.onEnd);

  useLayoutEffect(() => {
    if (restAt !== null) {
      cell.set(restAt);
      position.set(withTiming(restAt, SETTLE));
    }
  }, [restAt, cell, position]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('dial')
        .minDistance(DRAG_SLOP)
        .onStart(() => scheduleOnRN(onStart))
        .onChange(({changeX, changeY}) => {
          const moved =
            position.get() - (vertical ? changeY : changeX) / CELL_SIZE;
          const next = Math.min(Math.max(moved, 0), count - 1);
          position.set(next);
          if (Math.round(next) !== cell.get()) {
            cell.set(Math.round(next));
            scheduleOnRN(onCell, Math.round(next));
          }
        })
        .onEnd(() => scheduleOnRN(onEnd)),
    [vertical, count, position, cell, onStart, onCell, onEnd],
  );

  const slide = useAnimatedStyle(() => {
    const offset = -position.get() * CELL_SIZE;
    return {
      transform: [
        {translateX: vertical ? 0 : offset},
        {translateY: vertical ? offset : 0},
      ],
    };
  }, [vertical]);

  return {gesture, slide};
};
