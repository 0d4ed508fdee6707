import type {LoggedLens, Slate, Take} from '../../typings/log';
import type {NumberRule} from '../input/rules';
import {mountedLensName} from '../optics/lenses';

export const TAKE_NUMBER: NumberRule = {
  kind: 'plain',
  min: 1,
  max: 9999,
  whole: true,
};

export const takeAfter = (take: number): number =>
  Math.min(take + 1, TAKE_NUMBER.max);

/** The slate's own take, or the next one when that was the last to be logged. */
export const takeToLog = (slate: Slate, last?: Take): number =>
  last?.scene === slate.scene &&
  last.take === slate.take &&
  last.cameraLabel === slate.cameraLabel
    ? takeAfter(slate.take)
    : slate.take;

/** 1 for a new scene. A scene already in the log carries on from its latest take. */
export const openingTake = (scene: string, takes: Take[]): number => {
  const wanted = scene.trim().toUpperCase();
  const latest = takes
    .filter(take => take.scene.toUpperCase() === wanted)
    .pop();
  return takeAfter(latest?.take ?? 0);
};

export const loggedLensName = ({focalMm, squeeze}: LoggedLens): string =>
  focalMm === null ? '' : mountedLensName(focalMm, squeeze);
