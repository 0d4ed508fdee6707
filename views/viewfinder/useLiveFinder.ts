import {useEffect, useMemo, useRef, useState} from 'react';
import {FINDER_WORDS} from '../../components/finder/messages';
import type {FinderPlan} from '../../core/viewfinder/plan';
import type {Stop} from '../../core/viewfinder/stops';
import type {ActiveSetup} from '../../helpers/activeSetup';
import {useFinderPlan} from '../../helpers/finderPlan';
import {useLatest} from '../../helpers/latest';
import {
  useLensSelection,
  type LensSelection,
} from '../../helpers/lensSelection';
import {useSend} from '../../helpers/state';
import type {FinderState} from '../../store/finder';
import {lensChosen} from '../../store/rigs';
import type {Size} from '../../typings/geometry';
import type {FeedState, PhoneLens, Scene} from '../../typings/viewfinder';

export interface LiveFinder {
  scene: Scene;
  selection: LensSelection;
  plan: FinderPlan | null;
  /** What the camera is asked for, which a pinch or a capture holds still. */
  request: FeedState | null;
  /** True during a capture. */
  busy: boolean;
  setBusy(busy: boolean): void;
  zoomTo(stop: Stop | null): void;
}

/** Joins the stored set-up, the gesture under way and the phone's lenses into one plan. */
export const useLiveFinder = (
  setup: ActiveSetup,
  finder: FinderState,
  phoneLenses: PhoneLens[],
  picture: Size | null,
  upright: boolean,
): LiveFinder => {
  const send = useSend();
  const {rig} = setup;
  const [busy, markBusy] = useState(false);
  const selection = useLensSelection(
    rig,
    setup,
    choice => send(lensChosen(choice)),
    busy,
  );
  const {lensId, focalMm} = selection.choice;
  const scene = useMemo(
    () => ({
      rig,
      choice: {lensId, focalMm},
      lines: finder,
      compare: finder.compare,
    }),
    [rig, lensId, focalMm, finder],
  );

  const lastAsked = useRef<FeedState | null>(null);
  const heldLens = selection.gesture ? lastAsked.current?.lens : undefined;
  const view = useMemo(
    () =>
      picture && {picture, phoneLenses, upright, heldLens, words: FINDER_WORDS},
    [picture, phoneLenses, upright, heldLens],
  );
  const [plan, zoomTo] = useFinderPlan(scene, view);

  const wasBusy = useRef(false);
  const request =
    busy && wasBusy.current ? lastAsked.current : plan?.request ?? null;
  useEffect(() => {
    lastAsked.current = request;
    wasBusy.current = busy;
  });

  const setBusy = useLatest((next: boolean) => {
    markBusy(next);
    // A frame shot in Lens Compare holds every lens, not only those zoomed in on.
    if (next) {
      zoomTo(null);
    }
  });

  return {scene, selection, plan, request, busy, setBusy, zoomTo};
};
