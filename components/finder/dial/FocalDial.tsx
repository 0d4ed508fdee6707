import {memo, useCallback, useLayoutEffect, useMemo, useRef} from 'react';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {mountedLensName} from '../../../core/optics/lenses';
import {isTooWide} from '../../../core/viewfinder/tooWide';
import {stopOf, withStop, type Stop} from '../../../core/viewfinder/stops';
import {FIXED} from '../../../helpers/colours';
import {useLatest} from '../../../helpers/latest';
import {useShownLens, type LensSelection} from '../../../helpers/lensSelection';
import type {PhoneLens, RigOptics} from '../../../typings/viewfinder';
import {finderText} from '../messages';
import {CELL_SIZE, DialCell} from './DialCell';
import {DialStrip} from './DialStrip';

interface FocalDialProps {
  rig: RigOptics;
  selection: LensSelection;
  vertical: boolean;
  phoneLenses: PhoneLens[];
  upright: boolean;
}

const SETTLE = {duration: 110};
const STEPS = [{name: 'increment'}, {name: 'decrement'}];
const LABEL = finderText('dial.label');

const sheet = StyleSheet.create({
  dial: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  across: {height: CELL_SIZE},
  down: {width: CELL_SIZE},
  marker: {backgroundColor: FIXED.amber, pointerEvents: 'none'},
});

/** The kit's lenses on a strip that slides under a fixed marker. Drag it, or tap a lens. */
export const FocalDial = memo(
  ({rig, selection, vertical, phoneLenses, upright}: FocalDialProps) => {
    const {stops: kit, settled, controls} = selection;
    const {choice, gesture} = useShownLens(selection);
    // A length outside the kit has a cell while it is selected, and until the gesture that leaves it ends.
    const stops = useMemo(
      () => withStop(kit, stopOf(rig, settled)),
      [kit, rig, settled],
    );
    const selected = stopOf(rig, choice);
    const own = stops.findIndex(({key}) => key === selected.key);
    // A moving zoom has no cell, and leaves the strip where it was.
    const restAt = gesture === 'dial' || own < 0 ? null : own;

    const position = useSharedValue(Math.max(own, 0));
    // A browser follows a mouse drag with a click on the cell where it began.
    const dragging = useRef(false);
    // A pinch can step faster than the strip could slide.
    const rest = useLatest((index: number) =>
      position.set(gesture === 'pinch' ? index : withTiming(index, SETTLE)),
    );
    useLayoutEffect(() => {
      if (restAt !== null) {
        rest(restAt);
      }
    }, [restAt, rest]);

    const tooWide = useCallback(
      (stop: Stop) => isTooWide(rig, stop, {phoneLenses, upright}),
      [rig, phoneLenses, upright],
    );
    const endDrag = useLatest(() => {
      controls.release();
      rest(Math.max(own, 0));
      setTimeout(() => (dragging.current = false));
    });
    const step = ({nativeEvent: {actionName}}: AccessibilityActionEvent) =>
      controls.select(
        stops[own + (actionName === 'increment' ? 1 : -1)] ?? selected,
      );

    return (
      <View
        testID="dial"
        style={[sheet.dial, vertical ? sheet.down : sheet.across]}>
        <DialStrip
          stops={stops}
          isTooWide={tooWide}
          vertical={vertical}
          position={position}
          onPress={useLatest(
            (stop: Stop) => dragging.current || controls.select(stop),
          )}
          onDragStart={useLatest(() => (dragging.current = true))}
          onDragTo={useLatest((index: number) => controls.dialTo(stops[index]))}
          onDragEnd={endDrag}
        />
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={LABEL}
          aria-valuetext={mountedLensName(selected.focalMm, selected.squeeze)}
          accessibilityActions={STEPS}
          onAccessibilityAction={step}
          style={sheet.marker}>
          <DialCell stop={selected} look="selected" />
        </View>
      </View>
    );
  },
);
