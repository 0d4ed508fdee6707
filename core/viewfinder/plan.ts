import type {Rect} from '../../typings/geometry';
import type {FinderView, RigOptics, Scene} from '../../typings/viewfinder';
import type {Comparison} from './compare';
import {fitFeed, type Fitting} from './fitting';
import type {FrameLines} from './frameLines';
import {layOutGate} from './gateLayout';
import {layOutKit} from './kitLayout';
import {
  gateField,
  indexOfStop,
  inZoom,
  kitStops,
  stopOf,
  type Stop,
} from './stops';
import {isTooWide, measureTooWide, type TooWide} from './tooWide';

export interface FinderPlan extends Fitting {
  stop: Stop;
  /** Set exactly when no phone lens covers the selected lens's gate. */
  tooWide: TooWide | null;
  /** The selected lens's main frame, which holds the grid and safe areas. */
  frame: Rect;
  /** With one lens showing. */
  lines: FrameLines | null;
  /** In Lens Compare. */
  comparison: Comparison | null;
  zoomedIn: boolean;
}

/** A lens that changes the kit's layout: a typed length, or a zoom whose wide end is not there to hold it. */
const isGuest = (rig: RigOptics, stop: Stop, from: Stop | null): boolean => {
  const {lensId, focalMm, zoom} = stop;
  const held =
    zoom &&
    focalMm >= zoom[0] &&
    inZoom(stopOf(rig, {lensId, focalMm: zoom[0]}), from);
  return !held && indexOfStop(kitStops(rig), stop) < 0;
};

/** Between two such lenses, a switch changes nothing in the plan but the selection. */
export const selectsInPlace = (
  {rig, compare}: Pick<Scene, 'rig' | 'compare'>,
  stop: Stop,
  view: FinderView,
  zoomedTo: Stop | null,
): boolean =>
  compare &&
  inZoom(stop, zoomedTo) &&
  !isGuest(rig, stop, zoomedTo) &&
  !isTooWide(rig, stop, view);

/**
 * The viewfinder's one geometry: the phone lens and zoom to use, and every rectangle to draw.
 * Lens Compare leaves out the lenses wider than `zoomedTo`, until one of them is selected.
 * When only the choice of lens has changed, whatever stands still is the same object as before.
 */
export const planFinder = (
  scene: Scene,
  view: FinderView,
  zoomedTo: Stop | null = null,
): FinderPlan => {
  const {rig, lines} = scene;
  const stop = stopOf(rig, scene.choice);
  const tooWide = measureTooWide(scene, stop, view);

  if (scene.compare) {
    const from = inZoom(stop, zoomedTo) ? zoomedTo : null;
    const guest = isGuest(rig, stop, from) ? stop : null;
    const {fitting, select} = layOutKit(rig, lines, view, from, guest);
    const comparison = select(stop);
    return {
      ...fitting,
      stop,
      tooWide,
      frame: comparison.selected.rect,
      lines: null,
      comparison,
      zoomedIn: !!from,
    };
  }

  const gate = layOutGate(rig, lines, view, stop.squeeze, !!tooWide);
  const scale = gate.enlargement * stop.focalMm;
  return {
    ...fitFeed(gateField(rig, stop), scale, gate.subject, view),
    stop,
    tooWide,
    frame: gate.frame,
    lines: gate.lines,
    comparison: null,
    zoomedIn: false,
  };
};
