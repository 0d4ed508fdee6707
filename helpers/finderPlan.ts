import {useMemo, useState} from 'react';
import {planFinder, type FinderPlan} from '../core/viewfinder/plan';
import type {Stop} from '../core/viewfinder/stops';
import type {FinderView, Scene} from '../typings/viewfinder';

type PlanFor<View> = View extends null ? null : FinderPlan;

/** Plans a scene once there is a view, and remembers how far Lens Compare is zoomed in. `wholeKit` zooms it out. */
export const useFinderPlan = <View extends FinderView | null>(
  scene: Scene,
  view: View,
  wholeKit = false,
): [PlanFor<View>, (stop: Stop | null) => void] => {
  const [zoom, setZoom] = useState<{to: Stop; rig: Scene['rig']} | null>(null);
  const zoomedTo = !wholeKit && zoom?.rig === scene.rig ? zoom.to : null;
  const plan = useMemo(
    () => (view ? planFinder(scene, view, zoomedTo) : null),
    [scene, view, zoomedTo],
  );
  // Once the selection has left the zoomed range, coming back to it must not zoom in again.
  if (zoom && plan && !plan.zoomedIn) {
    setZoom(null);
  }
  return [plan as PlanFor<View>, to => setZoom(to && {to, rig: scene.rig})];
};
