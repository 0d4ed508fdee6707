import {useMemo, useRef, useState, useSyncExternalStore} from 'react';
import {observable, type Observable} from '../core/observable';
import {followPinch} from '../core/viewfinder/pinch';
import {kitStops, stopOf, type Stop} from '../core/viewfinder/stops';
import type {LensChoice} from '../typings/rig';
import type {RigOptics} from '../typings/viewfinder';
import {useDevice} from './device';
import {useLatest} from './latest';

interface Moving {
  /** Null for a tap, between its showing and its being stored. */
  gesture: 'pinch' | 'dial' | null;
  choice: LensChoice;
}

/** These functions never change. */
export interface LensControls {
  select(choice: LensChoice): void;
  /** `factor` is the change in the pinch's scale since the last call. */
  pinchBy(factor: number): void;
  dialTo(choice: LensChoice): void;
  /** Ends a pinch or a drag of the dial. */
  release(): void;
}

/** This stays the same during a gesture. Only the parts that call `useShownLens` render as it moves. */
export interface LensSelection {
  /** The choice before the gesture under way. `onChoose` hears of the next when the fingers lift. */
  settled: LensChoice;
  stops: Stop[];
  controls: LensControls;
  live: Observable<Moving | null>;
}

/** The choice under the fingers. An external store renders within the touch's own frame, where state would wait for the next. */
export const useShownLens = ({
  settled,
  live,
}: LensSelection): {choice: LensChoice; gesture: Moving['gesture']} =>
  useSyncExternalStore(live.subscribe, live.get) ?? {
    choice: settled,
    gesture: null,
  };

const same = (a: LensChoice, b: LensChoice) =>
  a.lensId === b.lensId && a.focalMm === b.focalMm;

/** Switches lens by tap, pinch and dial. While `frozen`, nothing switches. */
export const useLensSelection = (
  rig: RigOptics,
  settled: LensChoice,
  onChoose: (choice: LensChoice) => void,
  frozen = false,
): LensSelection => {
  const {system} = useDevice();
  const [live] = useState(() => observable<Moving | null>(null));
  const stops = useMemo(() => kitStops(rig), [rig]);
  const pinch = useRef<ReturnType<typeof followPinch> | null>(null);
  // A zoom that was picked keeps the pinch. One that a pinch stepped onto is only passed through.
  const onZoom = useRef(true);

  const latest = useRef<Moving | null>(null);
  const show = useLatest(() => live.set(latest.current));

  const move = (gesture: Moving['gesture'], {lensId, focalMm}: LensChoice) => {
    const choice = {lensId, focalMm};
    const last = latest.current?.choice;
    if (frozen || (last && same(last, choice))) {
      return;
    }
    latest.current = {gesture, choice};
    if (gesture && lensId !== (last ?? settled).lensId) {
      system.hapticTick();
    }
    if (gesture === 'pinch' && lensId === last?.lensId) {
      // Each finger may report apart, and a running zoom needs only one render a frame.
      requestAnimationFrame(show);
    } else {
      show();
    }
  };

  const pinchBy = useLatest((factor: number) => {
    pinch.current ??= followPinch(stops, stopOf(rig, settled), onZoom.current);
    move('pinch', pinch.current(factor));
  });

  const dialTo = useLatest((choice: LensChoice) => move('dial', choice));

  const release = useLatest(() => {
    const last = latest.current;
    pinch.current = null;
    latest.current = null;
    if (last) {
      const {gesture, choice} = last;
      const stayed = onZoom.current && choice.lensId === settled.lensId;
      onChoose(choice);
      // Pushing against a zoom's end hands the pinch back to the primes.
      onZoom.current =
        gesture !== 'pinch' || (stayed && !same(choice, settled));
      show();
    }
  });

  // Shown first and stored after, since storing renders the whole screen.
  const select = useLatest((choice: LensChoice) => {
    move(null, choice);
    setTimeout(release);
  });

  const controls = useMemo(
    () => ({select, pinchBy, dialTo, release}),
    [select, pinchBy, dialTo, release],
  );
  return useMemo(
    () => ({settled, stops, controls, live}),
    [settled, stops, controls, live],
  );
};
