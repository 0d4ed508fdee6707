import type {Units} from '../../typings/settings';
import {trimDecimals} from './decimals';

export const METRES_PER_INCH = 0.0254;
export const METRES_PER_FOOT = 12 * METRES_PER_INCH;

const feetAndInches = (metres: number, places: number): string => {
  const inches = Number((metres / METRES_PER_INCH).toFixed(places));
  const feet = Math.floor(inches / 12);
  const rest = `${trimDecimals(inches - feet * 12, places)}″`;
  return feet ? `${feet}′${rest}` : rest;
};

/** "2.79 m" or "9′2″". `places` counts decimals of a metre; inches get two fewer. */
export const formatLength = (
  metres: number,
  units: Units,
  places = 2,
): string =>
  units === 'metric'
    ? `${trimDecimals(metres, places)} m`
    : feetAndInches(metres, Math.max(0, places - 2));
