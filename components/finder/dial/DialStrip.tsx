import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {lensName} from '../../../core/optics/lenses';
import type {Stop} from '../../../core/viewfinder/stops';
import {OFTEN_MOVED} from '../../../helpers/browserHints';
import {Touchable} from '../../Touchable';
import {finderText} from '../messages';
import {CELL_SIZE, DialCell} from './DialCell';

interface DialStripProps {
  stops: Stop[];
  isTooWide: (stop: Stop) => boolean;
  vertical: boolean;
  /** The cell at the middle, with a fraction while it slides. */
  position: SharedValue<number>;
  onPress: (stop: Stop) => void;
  onDragStart: () => void;
  onDragTo: (index: number) => void;
  onDragEnd: () => void;
}

const DRAG_SLOP = 6;

const sheet = StyleSheet.create({
  track: {alignItems: 'center', justifyContent: 'center'},
  middle: {width: CELL_SIZE, height: CELL_SIZE},
  strip: {position: 'absolute', left: 0, top: 0},
  row: {flexDirection: 'row'},
});

const DialStop = memo(
  ({
    stop,
    tooWide,
    onPress,
  }: Pick<DialStripProps, 'onPress'> & {stop: Stop; tooWide: boolean}) => {
    const length = lensName({focalMm: stop.focalMm, squeeze: stop.ownSqueeze});
    const lens = stop.zoom
      ? finderText('dial.onZoom', {length, range: stop.zoom.join('–')})
      : length;
    return (
      <Touchable
        aria-label={tooWide ? finderText('dial.tooWide', {lens}) : lens}
        onPress={() => onPress(stop)}>
        <DialCell stop={stop} look={tooWide ? 'tooWide' : 'plain'} />
      </Touchable>
    );
  },
);

/** Slides under the finger, off the JavaScript thread, and names each cell that reaches the middle. */
export const DialStrip = memo(
  ({
    stops,
    isTooWide,
    vertical,
    position,
    onPress,
    onDragStart,
    onDragTo,
    onDragEnd,
  }: DialStripProps) => {
    const last = stops.length - 1;
    const drag = useMemo(
      () =>
        Gesture.Pan()
          .withTestId('dial')
          .minDistance(DRAG_SLOP)
          .onStart(() => scheduleOnRN(onDragStart))
          .onChange(({changeX, changeY}) => {
            const from = position.get();
            const to = Math.min(
              Math.max(from - (vertical ? changeY : changeX) / CELL_SIZE, 0),
              last,
            );
            position.set(to);
            if (Math.round(to) !== Math.round(from)) {
              scheduleOnRN(onDragTo, Math.round(to));
            }
          })
          .onEnd(() => scheduleOnRN(onDragEnd)),
      [vertical, last, position, onDragStart, onDragTo, onDragEnd],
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

    return (
      <GestureDetector gesture={drag}>
        <View style={[StyleSheet.absoluteFill, sheet.track]}>
          <View style={sheet.middle}>
            <Animated.View
              style={[sheet.strip, OFTEN_MOVED, !vertical && sheet.row, slide]}>
              {stops.map(stop => (
                <DialStop
                  key={stop.key}
                  stop={stop}
                  tooWide={isTooWide(stop)}
                  onPress={onPress}
                />
              ))}
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
    );
  },
);
