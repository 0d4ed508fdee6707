import type {Coordinates} from '../../typings/place';
import type {PathPoint, Span} from '../../typings/sky';
import {moonDay, moonPhase, type MoonPhase} from './moon';
import {sunDay, type BodyDay, type SunDay} from './sun';
import type {Track} from './track';

export interface SkyDay {
  sun: SunDay;
  moon: BodyDay;
  /** At the middle of the day. */
  phase: MoonPhase;
  sunPath: PathPoint[];
  moonPath: PathPoint[];
}

const PATH_POINTS = 288;

const pathOf = ({positionAt}: Track, {start, end}: Span): PathPoint[] => {
  const path: PathPoint[] = [];
  for (let index = 0; index < PATH_POINTS; index++) {
    path.push(positionAt(start + ((end - start) * index) / (PATH_POINTS - 1)));
  }
  return path;
};

/** All that the screens show of one day at one place. */
export const skyDay = (where: Coordinates, span: Span): SkyDay => {
  const sun = sunDay(where, span);
  const moon = moonDay(where, span);
  return {
    sun,
    moon,
    phase: moonPhase((span.start + span.end) / 2),
    sunPath: pathOf(sun.track, span),
    moonPath: pathOf(moon.track, span),
  };
};
