import memoizeOne from 'memoize-one';
import type {Gate} from '../../typings/camera';
import type {Size} from '../../typings/geometry';
import type {Lens, LensChoice} from '../../typings/rig';
import type {RigOptics} from '../../typings/viewfinder';
import {fieldOf} from '../optics/gate';
import {squeezeInForce} from '../optics/lenses';

/** A place where the selection can rest: a prime, a point of a zoom, or a typed length. */
export interface Stop extends LensChoice {
  key: string;
  /** The squeeze in force. */
  squeeze: number;
  /** Set when the lens carries a squeeze of its own. */
  ownSqueeze?: number;
  /** The range of the zoom that it is on. */
  zoom?: [shortMm: number, longMm: number];
}

const stopOn = (
  rig: RigOptics,
  lens: Lens | undefined,
  focalMm: number,
): Stop => ({
  // Two like primes are one stop.
  key: `${lens?.longEndMm ? lens.id : lens?.squeeze ?? ''}@${focalMm}`,
  lensId: lens?.id ?? null,
  focalMm,
  squeeze: squeezeInForce(rig, lens),
  ownSqueeze: lens?.squeeze,
  zoom: lens?.longEndMm ? [lens.focalMm, lens.longEndMm] : undefined,
});

export const stopOf = (rig: RigOptics, {lensId, focalMm}: LensChoice): Stop =>
  stopOn(
    rig,
    rig.lenses.find(({id}) => id === lensId),
    focalMm,
  );

/** Only what is stored of a stop. */
export const choiceOf = ({lensId, focalMm}: LensChoice): LensChoice => ({
  lensId,
  focalMm,
});

export const gateField = (gate: Gate, {focalMm, squeeze}: Stop): Size =>
  fieldOf(gate, focalMm, squeeze);

/** By width of view, so that a 50 mm 2× stands beside a spherical 25 mm. */
export const widestFirst = (a: Stop, b: Stop): number =>
  a.focalMm / a.squeeze - b.focalMm / b.squeeze ||
  a.focalMm - b.focalMm ||
  Number(a.key > b.key) - Number(a.key < b.key);

/** True when Lens Compare, zoomed in to `zoomedTo`, still shows this lens. */
export const inZoom = (stop: Stop, zoomedTo: Stop | null): boolean =>
  !zoomedTo || widestFirst(stop, zoomedTo) >= 0;

/** Every prime, and both ends of every zoom, widest first. */
export const kitStops = memoizeOne((rig: RigOptics): Stop[] =>
  rig.lenses
    .flatMap(lens =>
      (lens.longEndMm ? [lens.focalMm, lens.longEndMm] : [lens.focalMm]).map(
        focalMm => stopOn(rig, lens, focalMm),
      ),
    )
    .sort(widestFirst)
    .filter((stop, index, sorted) => stop.key !== sorted[index - 1]?.key),
);

/** −1 when the list lacks it. */
export const indexOfStop = (stops: Stop[], stop: Stop): number =>
  stops.findIndex(({key}) => key === stop.key);

/** The same list when it already has the stop. */
export const withStop = (stops: Stop[], stop: Stop): Stop[] =>
  indexOfStop(stops, stop) >= 0 ? stops : [...stops, stop].sort(widestFirst);
