import type {Coordinates} from '../../typings/place';
import {tidyTyping} from '../input/readNumber';
import {trimDecimals} from '../units/decimals';

export type Axis = keyof Coordinates;

export type CoordinateProblem =
  | 'empty'
  | 'unreadable'
  /** The text divides into a latitude and a longitude in more than one way. */
  | 'ambiguous'
  /** A compass letter belongs to the other axis. */
  | 'wrongAxis'
  | 'latRange'
  | 'lonRange';

type Reading<Value> =
  | {problem?: undefined; value: Value}
  | {problem: CoordinateProblem};

interface Angle {
  degrees: number;
  /** Known when a compass letter was typed. */
  axis?: Axis;
}

const LARGEST = {lat: 90, lon: 180};
const LONGEST_TEXT = 100;

const NUMBER = String.raw`(\d+(?:[.,]\d*)?|\.\d+)`;
const ANGLE = new RegExp(
  `^([nsew])? ?([-+])? ?${NUMBER}(?: ?°|:|(?![\\d.,]))` +
    `(?: ?${NUMBER}(?: ?'|:|(?![\\d.,]))(?: ?${NUMBER}(?: ?")?)?)? ?([nsew])?$`,
);

/** What may stand between the two halves, surest first. The last is nothing, as in "33S18E". */
const DIVIDERS = [/[;/]|, /g, / /g, /,/g, /(?=[nsew\d])/g];

const tidy = (typed: string): string =>
  tidyTyping(typed.replace(/˚/g, '°'))
    .replace(/north|south|east|west/g, word => word[0])
    .replace(/ ?deg(rees?)?/g, '°')
    .replace(/^geo:|[()[\]]/g, '')
    .trim();

const readAngle = (text: string): Angle | null => {
  const [whole, before, sign, ...rest] = ANGLE.exec(text.trim()) ?? [];
  const after = rest.pop();
  const parts = rest.filter(Boolean).map(part => +part.replace(',', '.'));
  const sexagesimal = parts.every(
    (part, index) =>
      (index === 0 || part < 60) &&
      (index === parts.length - 1 || Number.isInteger(part)),
  );
  if (!whole || (before && after) || !sexagesimal) {
    return null;
  }
  const size = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  const letter = before || after;
  // "−118 W" says west twice, and is never meant as east.
  const negative = sign === '-' || letter === 's' || letter === 'w';
  return {
    degrees: negative && size ? -size : size,
    axis: letter ? ('ns'.includes(letter) ? 'lat' : 'lon') : undefined,
  };
};

const checked = (angle: Angle, axis: Axis): Reading<number> => {
  if ((angle.axis ?? axis) !== axis) {
    return {problem: 'wrongAxis'};
  }
  return Math.abs(angle.degrees) > LARGEST[axis]
    ? {problem: `${axis}Range`}
    : {value: angle.degrees};
};

/** Reads "−33.92", "33,92 S" or "33°55′12″S". */
export const readCoordinate = (typed: string, axis: Axis): Reading<number> => {
  const text = tidy(typed);
  const angle = text.length <= LONGEST_TEXT && readAngle(text);
  return angle
    ? checked(angle, axis)
    : {problem: text ? 'unreadable' : 'empty'};
};

const divisions = (text: string, divider: RegExp): Angle[][] =>
  [...text.matchAll(divider)].flatMap(({index, 0: gap}) => {
    const halves = [text.slice(0, index), text.slice(index + gap.length)];
    const [first, second] = halves.map(readAngle);
    const divides = first && second && (gap || (first.axis && second.axis));
    return divides ? [[first, second]] : [];
  });

/** Reads a latitude and a longitude, in that order unless letters or labels say otherwise. */
export const readCoordinates = (typed: string): Reading<Coordinates> => {
  const labelled = tidy(typed);
  if (!labelled || labelled.length > LONGEST_TEXT) {
    return {problem: labelled ? 'unreadable' : 'empty'};
  }
  const text = labelled
    .replace(/\b(lat(itude)?|lng|lon(gitude|g)?) ?[:=]? ?/g, '')
    .trim();
  const [pair, another] =
    DIVIDERS.map(divider => divisions(text, divider)).find(
      found => found.length,
    ) ?? [];
  if (!pair || another) {
    return {problem: pair ? 'ambiguous' : 'unreadable'};
  }
  const swapped =
    pair[0].axis === 'lon' ||
    pair[1].axis === 'lat' ||
    /^l(on|ng).*lat/.test(labelled);
  const lat = checked(pair[swapped ? 1 : 0], 'lat');
  const lon = checked(pair[swapped ? 0 : 1], 'lon');
  if (lat.problem) {
    return lat;
  }
  return lon.problem ? lon : {value: {lat: lat.value, lon: lon.value}};
};

/** "33.92° S, 18.42° E", to about ten metres. */
export const formatCoordinates = ({lat, lon}: Coordinates): string =>
  `${trimDecimals(Math.abs(lat), 4)}° ${lat < 0 ? 'S' : 'N'}, ` +
  `${trimDecimals(Math.abs(lon), 4)}° ${lon < 0 ? 'W' : 'E'}`;
