import {useMemo, useState} from 'react';
import {
  planFinder,
  selectsInPlace,
  type FinderPlan,
} from '../core/viewfinder/plan';
import type {Stop} from '../core/viewfinder/stops';
import type {FinderView, Scene} from '../typings/viewfinder';
import {useShownLens, type LensSelection} from './lensSelection';

export interface Planned {
  /** Its selection may be behind, since one that moves in place renders only the parts that follow it. */
  plan: FinderPlan;
  planFor(stop: Stop): FinderPlan;
  zoomTo(stop: Stop | null): void;
}

type PlannedFor<View> = View extends null ? null : Planned;

/** Plans a scene once there is a view, and remembers how far Lens Compare is zoomed in. `wholeKit` zooms it out. */
export const useFinderPlan = <View extends FinderView | null>(
  scene: Omit<Scene, 'choice'>,
  selection: LensSelection,
  view: View,
  wholeKit = false,
): PlannedFor<View> => {
  const [zoom, setZoom] = useState<{to: Stop; rig: Scene['rig']} | null>(null);
  const zoomedTo = !wholeKit && zoom?.rig === scene.rig ? zoom.to : null;
  const {stop: shown} = useShownLens(selection, ({stop}) =>
    view && selectsInPlace(scene, stop, view, zoomedTo) ? null : stop.key,
  );
  const planned = useMemo((): Planned | null => {
    if (!view) {
      return null;
    }
    const planOn = (choice: Stop) =>
      planFinder({...scene, choice}, view, zoomedTo);
    const plan = planOn(shown);
    return {
      plan,
      planFor: stop => (stop === shown ? plan : planOn(stop)),
      zoomTo: to => setZoom(to && {to, rig: scene.rig}),
    };
  }, [scene, shown, view, zoomedTo]);
  // Once the selection has left the zoomed range, coming back to it must not zoom in again.
  if (zoom && planned && !planned.plan.zoomedIn) {
    setZoom(null);
  }
  return planned as PlannedFor<View>;
};
