import type {LensSpec} from '../../typings/rig';
import {lensName} from './lenses';

/** Primes before zooms, each from wide to long, and one of each lens. The earlier of a pair stays. */
export const tidyKit = <Each extends LensSpec>(lenses: Each[]): Each[] =>
  [
    ...new Map(
      [...lenses].reverse().map(each => [lensName(each), each]),
    ).values(),
  ].sort(
    (a, b) =>
      Number(!!a.longEndMm) - Number(!!b.longEndMm) ||
      a.focalMm - b.focalMm ||
      (a.longEndMm ?? 0) - (b.longEndMm ?? 0) ||
      (a.squeeze ?? 0) - (b.squeeze ?? 0),
  );
