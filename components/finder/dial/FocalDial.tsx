import {memo, useMemo, useRef, useState} from 'react';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {lensName, mountedLensName} from '../../../core/optics/lenses';
import {isTooWide} from '../../../core/viewfinder/plan';
import {stopOf, withStop, type Stop} from '../../../core/viewfinder/stops';
import {FIXED} from '../../../helpers/colours';
import {useLatest} from '../../../helpers/latest';
import type {LensSelection} from '../../../helpers/lensSelection';
import type {PhoneLens, RigOptics} from '../../../typings/viewfinder';
import {Touchable} from '../../Touchable';
import {finderText} from '../messages';
import {CELL_SIZE, DialCell} from './DialCell';
import {useDialDrag} from './useDialDrag';

interface FocalDialProps {
  rig: RigOptics;
  selection: LensSelection;
  vertical: boolean;
  phoneLenses: PhoneLens[];
  upright: boolean;
}

interface DialStopProps {
  stop: Stop;
  tooWide: boolean;
  onPress: (stop: Stop) => void;
}

const STEPS = [{name: 'increment'}, {name: 'decrement'}];

const sheet = StyleSheet.create({
  dial: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  across: {height: CELL_SIZE},
  down: {width: CELL_SIZE},
  middle: {width: CELL_SIZE, height: CELL_SIZE},
  strip: {position: 'absolute', left: 0, top: 0},
  row: {flexDirection: 'row'},
  marker: {
    position: 'absolute',
    backgroundColor: FIXED.amber,
    pointerEvents: 'none',
  },
});

const DialStop = memo(({stop, tooWide, onPress}: DialStopProps) => {
  const lens = lensName({focalMm: stop.focalMm, squeeze: stop.ownSqueeze});
  return (
    <Touchable
      aria-label={tooWide ? finderText('dial.tooWide', {lens}) : lens}
      onPress={() => onPress(stop)}>
      <DialCell stop={stop} look={tooWide ? 'tooWide' : 'plain'} />
    </Touchable>
  );
});

/** The kit's lenses on a strip that slides under a fixed marker. Drag it, or tap a lens. */
export const FocalDial = ({
  rig,
  selection,
  vertical,
  phoneLenses,
  upright,
}: FocalDialProps) => {
  const {stops: kit, choice, controls} = selection;
  const selected = useMemo(() => stopOf(rig, choice), [rig, choice]);
  // A drag keeps the cells that it began with, such as a typed length.
  const [dragged, setDragged] = useState<Stop[] | null>(null);
  const stops = dragged ?? withStop(kit, selected);
  const index = stops.findIndex(({key}) => key === selected.key);
  // A browser follows a mouse drag with a click on the cell where it began.
  const justDragged = useRef(false);

  const {gesture, slide} = useDialDrag({
    vertical,
    count: stops.length,
    restAt: dragged ? null : index,
    onStart: () => {
      justDragged.current = true;
      setDragged(stops);
    },
    onCell: cell => controls.dialTo(stops[cell]),
    onEnd: () => {
      controls.release();
      setDragged(null);
      setTimeout(() => (justDragged.current = false));
    },
  });

  const press = useLatest(
    (stop: Stop) => justDragged.current || controls.select(stop),
  );
  const step = ({nativeEvent: {actionName}}: AccessibilityActionEvent) =>
    controls.select(
      stops[index + (actionName === 'increment' ? 1 : -1)] ?? selected,
    );

  const strip = useMemo(
    () => (
      <Animated.View style={[sheet.strip, !vertical && sheet.row, slide]}>
        {stops.map(stop => (
          <DialStop
            key={kit.includes(stop) ? stop.key : 'between'}
            stop={stop}
            tooWide={isTooWide(rig, stop, {phoneLenses, upright})}
            onPress={press}
          />
        ))}
      </Animated.View>
    ),
    [stops, kit, vertical, slide, rig, phoneLenses, upright, press],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="dial"
        style={[sheet.dial, vertical ? sheet.down : sheet.across]}>
        <View style={sheet.middle}>{strip}</View>
        <View
          accessible
          role="slider"
          aria-label={finderText('dial.label')}
          aria-valuetext={mountedLensName(selected.focalMm, selected.squeeze)}
          accessibilityActions={STEPS}
          onAccessibilityAction={step}
          style={sheet.marker}>
          <DialCell stop={selected} look="selected" />
        </View>
      </View>
    </GestureDetector>
  );
};
