import {trimDecimals} from '../../../core/units/decimals';
import {formatLength} from '../../../core/units/length';
import type {Size} from '../../../typings/geometry';
import type {Units} from '../../../typings/settings';
import {calculatorText as say} from '../messages';

/** About three figures, for a positive value of any size. */
export const amount = (value: number): string =>
  value < 0.005
    ? '< 0.01'
    : trimDecimals(value, value < 10 ? 2 : value < 100 ? 1 : 0);

export const signed = (value: number, places = 1): string => {
  const digits = trimDecimals(Math.abs(value), places);
  return digits === '0' ? digits : `${value < 0 ? '−' : '+'}${digits}`;
};

export const stopCount = (stops: number): string =>
  say('figure.stops', {stops: Number(Math.abs(stops).toFixed(1))});

export const signedStops = (stops: number): string =>
  signed(stops).replace(/[\d.]+/, stopCount(stops));

export const length = (metres: number, units: Units): string =>
  formatLength(metres, units, metres < 10 ? 3 : metres < 100 ? 2 : 0);

export const millimetres = (mm: number): string => `${trimDecimals(mm, 1)} mm`;

export const degrees = (angle: number, places = 2): string =>
  `${trimDecimals(angle, places)}°`;

export const shutterSpeed = (seconds: number): string =>
  seconds <= 0.5
    ? `1/${trimDecimals(1 / seconds, 2)} s`
    : `${trimDecimals(seconds, 2)} s`;

export const count = (value: number): string => say('figure.count', {value});

export const pixels = ({width, height}: Size): string => `${width} × ${height}`;

export const storage = (gigabytes: number): string =>
  gigabytes < 999.5
    ? `${amount(gigabytes)} GB`
    : `${trimDecimals(gigabytes / 1000, 2)} TB`;
