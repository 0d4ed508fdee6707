import type {Coordinates} from '../../typings/place';
import type {PathPoint, Span} from '../../typings/sky';
import {RADIANS, wrapSigned} from '../geo/angles';
import {geocentric, type Body} from './ephemeris';

/** A body's course over one place, for a span of about a day or less. */
export interface Track {
  positionAt(at: number): PathPoint;
  /** Degrees west of the meridian. It keeps growing, and never wraps. */
  hourAngleAt(at: number): number;
  nearnessAt(at: number): number;
}

const TURN_PER_MS = 360 / 86400000;
/** Of the WGS 84 ellipsoid. */
const ECCENTRICITY_SQUARED = 0.00669438;

/** The cubic through four evenly spaced values that include both ends of the span. */
const cubicThrough = ([a, b, c, d]: number[], {start, end}: Span) => {
  const first = b - a;
  const second = (c - 2 * b + a) / 2;
  const third = (d - 3 * c + 3 * b - a) / 6;
  const stepsPerMs = 3 / (end - start);
  return (at: number): number => {
    const step = (at - start) * stepsPerMs;
    return a + step * (first + (step - 1) * (second + (step - 2) * third));
  };
};

/**
 * Asks the ephemeris four times and interpolates, which is good to 0.001° over a day.
 * Tracks that meet agree where they meet, so no event falls between two days.
 */
export const trackOf = (
  body: Body,
  {lat, lon}: Coordinates,
  span: Span,
): Track => {
  const stepMs = (span.end - span.start) / 3;
  const samples = [0, 1, 2, 3].map(step =>
    geocentric(body, Math.round(span.start + step * stepMs)),
  );
  const hourAngleAt = cubicThrough(
    samples.map(({hourAngle}, step) => {
      const expected = samples[0].hourAngle + step * stepMs * TURN_PER_MS;
      return lon + expected + wrapSigned(hourAngle - expected);
    }),
    span,
  );
  const declinationAt = cubicThrough(
    samples.map(({declination}) => declination * RADIANS),
    span,
  );
  const nearnessAt = cubicThrough(
    samples.map(({nearness}) => nearness),
    span,
  );

  const {sin, cos, atan2, sqrt} = Math;
  const sinLat = sin(lat * RADIANS);
  const cosLat = cos(lat * RADIANS);
  // The observer's offset from the Earth's centre, in equatorial radii.
  const observerUp = sqrt(1 - ECCENTRICITY_SQUARED * sinLat * sinLat);
  const observerSouth = (ECCENTRICITY_SQUARED * sinLat * cosLat) / observerUp;

  const positionAt = (at: number): PathPoint => {
    const hourAngle = hourAngleAt(at) * RADIANS;
    const declination = declinationAt(at);
    const nearness = nearnessAt(at);
    const polar = sin(declination);
    const radial = cos(declination);
    const meridian = radial * cos(hourAngle);
    const west = radial * sin(hourAngle);
    const south = sinLat * meridian - cosLat * polar - nearness * observerSouth;
    const up = cosLat * meridian + sinLat * polar - nearness * observerUp;
    return {
      at,
      azimuth: (atan2(west, south) / RADIANS + 180) % 360,
      elevation: atan2(up, sqrt(west * west + south * south)) / RADIANS,
    };
  };
  return {positionAt, hourAngleAt, nearnessAt};
};
