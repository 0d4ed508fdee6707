import type {LensChoice} from '../../typings/rig';
import {withStop, type Stop} from './stops';

/** Fingers spread by 18% for each prime. */
const STEP = Math.log(1.18);
/** The share of a step that switches lens. Over a half, so that a tremor cannot switch back. */
const SWITCH_AT = 0.7;

export interface PinchMove {
  choice: LensChoice;
  /** True when this move went on to another lens. */
  stepped: boolean;
}

/** Leaves out the lenses that lie within a zoom's range. */
const alongZoom = (stops: Stop[], {lensId}: Stop): Stop[] => {
  const owners = stops.map(stop => stop.lensId);
  const [first, last] = [owners.indexOf(lensId), owners.lastIndexOf(lensId)];
  return stops.filter(
    (stop, index) => stop.lensId === lensId || index < first || index > last,
  );
};

/**
 * Follows one pinch, given each change in its scale. It steps from lens to lens, and runs
 * smoothly between two stops of one zoom. `onZoom` keeps it on the zoom where it starts,
 * past any primes in that range.
 */
export const followPinch = (
  kit: Stop[],
  start: Stop,
  onZoom: boolean,
): ((factor: number) => PinchMove) => {
  const all = withStop(kit, start);
  const stops =
    start.zoom && (onZoom || all !== kit) ? alongZoom(all, start) : all;
  const runs = (from: number) =>
    !!stops[from]?.zoom && stops[from].lensId === stops[from + 1]?.lensId;
  const gap = (from: number) =>
    runs(from) ? Math.log(stops[from + 1].focalMm / stops[from].focalMm) : STEP;

  let index = stops.findIndex(({key}) => key === start.key);
  // How far the fingers are beyond stops[index], as the log of their scale.
  let beyond = 0;

  return factor => {
    const before = stops[index].lensId;
    beyond += Math.log(factor);
    const way = beyond > 0 ? 1 : -1;
    const ahead = () => (way > 0 ? index : index - 1);
    while (
      stops[index + way] &&
      beyond * way >= gap(ahead()) * (runs(ahead()) ? 1 : SWITCH_AT)
    ) {
      beyond -= way * gap(ahead());
      index += way;
    }
    // At the end of the kit further travel is dropped, so that turning back answers at once.
    if (!stops[index + Math.sign(beyond)]) {
      beyond = 0;
    }
    const {lensId, focalMm} = stops[index];
    const side = beyond > 0 ? index : index - 1;
    if (!beyond || !runs(side)) {
      return {choice: {lensId, focalMm}, stepped: lensId !== before};
    }
    const between = Number((focalMm * Math.exp(beyond)).toPrecision(3));
    const clamped = Math.min(
      Math.max(between, stops[side].focalMm),
      stops[side + 1].focalMm,
    );
    return {choice: {lensId, focalMm: clamped}, stepped: lensId !== before};
  };
};
