import {useMemo, useState} from 'react';
import {
  planFinder,
  type FinderPlan,
  type FinderView,
} from '../core/viewfinder/plan';
import type {Stop} from '../core/viewfinder/stops';
import type {Scene} from '../typings/viewfinder';

/** Plans a scene once there is a view, and remembers how far Lens Compare is zoomed in. */
export const useFinderPlan = (
  scene: Scene,
  view: Omit<FinderView, 'zoomedTo'> | null,
): [FinderPlan | null, (stop: Stop | null) => void] => {
  const [zoom, setZoom] = useState<{to: Stop; rig: Scene['rig']} | null>(null);
  const zoomedTo = zoom?.rig === scene.rig ? zoom.to : null;
  const plan = useMemo(
    () => view && planFinder(scene, {...view, zoomedTo}),
    [scene, view, zoomedTo],
  );
  // Once the selection has left the zoomed range, coming back to it must not zoom in again.
  if (zoom && plan && !plan.zoomedIn) {
    setZoom(null);
  }
  return [plan, to => setZoom(to && {to, rig: scene.rig})];
};
