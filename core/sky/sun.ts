import type {Coordinates} from '../../typings/place';
import type {Crossing, Span} from '../../typings/sky';
import {RADIANS} from '../geo/angles';
import {findCrossings, solve} from './crossings';
import {trackOf, type Track} from './track';

/** The upper limb on the horizon, with standard refraction. */
const SUNRISE_ELEVATION = -0.833;

/** Each kind of light, between two unrefracted elevations of the sun's centre. */
export const LIGHT_BANDS = {
  day: [6, Infinity],
  golden: [-4, 6],
  blue: [-6, -4],
  civil: [-6, SUNRISE_ELEVATION],
  nautical: [-12, -6],
  astronomical: [-18, -12],
} as const;

export type Light = keyof typeof LIGHT_BANDS;

const LEVELS = Object.values(LIGHT_BANDS)
  .flat()
  .filter((level, index, all) => level < 90 && all.indexOf(level) === index);

/** Events are lists, since a day can have none or two of a kind. */
export interface BodyDay {
  track: Track;
  risesAndSets: Crossing[];
  /** Where the body stays, on a day when it neither rises nor sets. */
  allDay: 'up' | 'down' | null;
}

export interface SunDay extends BodyDay {
  crossings: Crossing[];
  noons: number[];
}

export const stays = (
  risesAndSets: Crossing[],
  startsBelow: boolean,
): BodyDay['allDay'] => {
  if (risesAndSets.length) {
    return null;
  }
  return startsBelow ? 'down' : 'up';
};

const transits = ({hourAngleAt}: Track, span: Span): number[] => {
  const found: number[] = [];
  const first = 360 * Math.floor(hourAngleAt(span.start) / 360) + 360;
  for (let turn = first; turn <= hourAngleAt(span.end); turn += 360) {
    found.push(solve(hourAngleAt, turn, span));
  }
  return found;
};

export const sunDay = (where: Coordinates, span: Span): SunDay => {
  const track = trackOf('sun', where, span);
  const elevationAt = (at: number) => track.positionAt(at).elevation;
  const crossings = findCrossings(elevationAt, LEVELS, span);
  const risesAndSets = crossings.filter(
    ({level}) => level === SUNRISE_ELEVATION,
  );
  return {
    track,
    crossings,
    risesAndSets,
    noons: transits(track, span),
    allDay: stays(risesAndSets, elevationAt(span.start) < SUNRISE_ELEVATION),
  };
};

/** When one kind of light lasts. A spell that runs through midnight is cut at the span's edge. */
export const lightSpells = (
  {track, crossings}: SunDay,
  light: Light,
  span: Span,
): Span[] => {
  const [low, high] = LIGHT_BANDS[light];
  const {elevation} = track.positionAt(span.start);
  const edges = crossings
    .filter(({level}) => level === low || level === high)
    .map(({at}) => at);
  if (elevation >= low && elevation < high) {
    edges.unshift(span.start);
  }
  return edges.flatMap((start, index) =>
    index % 2 ? [] : [{start, end: edges[index + 1] ?? span.end}],
  );
};

/** A shadow's length over the height of what casts it. Null while the sun is down. */
export const shadowRatio = (elevation: number): number | null =>
  elevation > 0 ? 1 / Math.tan(elevation * RADIANS) : null;

/** By the day's own rises and sets, so that it never disagrees with them. */
export const isUpAt = (
  {risesAndSets, allDay}: BodyDay,
  instant: number,
): boolean => {
  const next = risesAndSets.find(({at}) => at > instant);
  return next
    ? !next.rising
    : risesAndSets[risesAndSets.length - 1]?.rising ?? allDay === 'up';
};
