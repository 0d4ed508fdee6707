import {useEffect, useMemo, useRef} from 'react';
import {FINDER_WORDS} from '../../components/finder/messages';
import type {FinderPlan} from '../../core/viewfinder/plan';
import type {Stop} from '../../core/viewfinder/stops';
import {useFinderPlan} from '../../helpers/finderPlan';
import {useShownLens, type LensSelection} from '../../helpers/lensSelection';
import type {FinderState} from '../../store/finder';
import type {
  FeedState,
  FinderView,
  RigOptics,
  Scene,
} from '../../typings/viewfinder';

export interface LiveFinderInput
  extends Pick<FinderView, 'picture' | 'phoneLenses' | 'upright'> {
  rig: RigOptics;
  selection: LensSelection;
  finder: FinderState;
  /** True during a capture. */
  busy: boolean;
}

export interface LiveFinder {
  scene: Scene;
  plan: FinderPlan;
  /** What the camera is asked for, which a gesture or a capture holds still. */
  request: FeedState | null;
  moving: boolean;
  zoomTo(stop: Stop | null): void;
}

/** Joins the stored set-up, the gesture under way and the phone's lenses into one plan. */
export const useLiveFinder = ({
  rig,
  selection,
  finder,
  busy,
  picture,
  phoneLenses,
  upright,
}: LiveFinderInput): LiveFinder => {
  const {
    stop: {lensId, focalMm},
    gesture,
  } = useShownLens(selection);
  const scene = useMemo(
    () => ({
      rig,
      choice: {lensId, focalMm},
      lines: finder,
      compare: finder.compare,
    }),
    [rig, lensId, focalMm, finder],
  );

  const last = useRef<{request: FeedState | null; busy: boolean}>({
    request: null,
    busy,
  });
  const heldLens = gesture ? last.current.request?.lens : undefined;
  const view = useMemo(
    () => ({picture, phoneLenses, upright, heldLens, words: FINDER_WORDS}),
    [picture, phoneLenses, upright, heldLens],
  );
  // A frame shot in Lens Compare holds every lens, not only those zoomed in on.
  const [plan, zoomTo] = useFinderPlan(scene, view, busy);

  const held = last.current.request;
  // A camera shows a few frames at its old zoom after it reports the new, so zooming in waits for the fingers to lift.
  const zoomHeld =
    gesture && held && plan.request && held.zoom < plan.request.zoom;
  const request = zoomHeld || (busy && last.current.busy) ? held : plan.request;
  useEffect(() => {
    last.current = {request, busy};
  });

  return {scene, plan, request, moving: !!gesture, zoomTo};
};
