import {memo, useCallback, useMemo, useRef} from 'react';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {mountedLensName} from '../../../core/optics/lenses';
import {isTooWide} from '../../../core/viewfinder/tooWide';
import {indexOfStop, withStop, type Stop} from '../../../core/viewfinder/stops';
import {FIXED} from '../../../helpers/colours';
import {useLatest} from '../../../helpers/latest';
import type {LensSelection} from '../../../helpers/lensSelection';
import type {PhoneLens, RigOptics} from '../../../typings/viewfinder';
import {finderText} from '../messages';
import {CELL_SIZE, ShownCell} from './DialCell';
import {DialStrip} from './DialStrip';
import {useDialPosition} from './useDialPosition';

interface FocalDialProps {
  rig: RigOptics;
  selection: LensSelection;
  vertical: boolean;
  phoneLenses: PhoneLens[];
  upright: boolean;
}

const STEPS = [{name: 'increment'}, {name: 'decrement'}];
const LABEL = finderText('dial.label');

const sheet = StyleSheet.create({
  dial: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  across: {height: CELL_SIZE},
  down: {width: CELL_SIZE},
  marker: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    backgroundColor: FIXED.amber,
    pointerEvents: 'none',
  },
});

/** The kit's lenses on a strip that slides under a fixed marker. Drag it, or tap a lens. */
export const FocalDial = memo(
  ({rig, selection, vertical, phoneLenses, upright}: FocalDialProps) => {
    const {stops: kit, settled, controls} = selection;
    // A length outside the kit has a cell while it is selected, and until the gesture that leaves it ends.
    const stops = useMemo(() => withStop(kit, settled), [kit, settled]);
    const [position, settle] = useDialPosition(stops, selection);

    // A browser follows a mouse drag with a click on the cell where it began.
    const dragging = useRef(false);
    const tooWide = useCallback(
      (stop: Stop) => isTooWide(rig, stop, {phoneLenses, upright}),
      [rig, phoneLenses, upright],
    );
    const endDrag = useLatest(() => {
      settle();
      controls.release();
      setTimeout(() => (dragging.current = false));
    });
    const step = ({nativeEvent: {actionName}}: AccessibilityActionEvent) =>
      controls.select(
        stops[
          indexOfStop(stops, settled) + (actionName === 'increment' ? 1 : -1)
        ] ?? settled,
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
          aria-valuetext={mountedLensName(settled.focalMm, settled.squeeze)}
          accessibilityActions={STEPS}
          onAccessibilityAction={step}
          style={sheet.marker}>
          <ShownCell selection={selection} />
        </View>
      </View>
    );
  },
);
