import {getMoonIllumination} from 'suncalc';
import type {Coordinates} from '../../typings/place';
import type {Span} from '../../typings/sky';
import {RADIANS} from '../geo/angles';
import {findCrossings} from './crossings';
import {stays, type BodyDay} from './sun';
import {trackOf} from './track';

const PHASES = [
  'new',
  'waxingCrescent',
  'firstQuarter',
  'waxingGibbous',
  'full',
  'waningGibbous',
  'lastQuarter',
  'waningCrescent',
] as const;

export interface MoonPhase {
  name: (typeof PHASES)[number];
  /** The lit part of the disc, 0 to 1. */
  fraction: number;
}

const HORIZON_REFRACTION = 34 / 60;
/** In Earth radii. */
const MOON_RADIUS = 0.2725;
/** In quarters: wide enough that the day on which a quarter falls always bears its name. */
const QUARTER_MARGIN = 0.108;

export const moonPhase = (at: number): MoonPhase => {
  const {fraction, phase} = getMoonIllumination(new Date(at));
  const quarters = phase * 4;
  const index =
    Math.abs(quarters - Math.round(quarters)) < QUARTER_MARGIN
      ? 2 * Math.round(quarters)
      : 2 * Math.floor(quarters) + 1;
  return {name: PHASES[index % PHASES.length], fraction};
};

/** The moon rises when its upper limb shows, which depends on its distance. */
export const moonDay = (where: Coordinates, span: Span): BodyDay => {
  const track = trackOf('moon', where, span);
  const limbAt = (at: number) =>
    track.positionAt(at).elevation +
    (MOON_RADIUS * track.nearnessAt(at)) / RADIANS +
    HORIZON_REFRACTION;
  const risesAndSets = findCrossings(limbAt, [0], span);
  return {
    track,
    risesAndSets,
    allDay: stays(risesAndSets, limbAt(span.start) < 0),
  };
};
