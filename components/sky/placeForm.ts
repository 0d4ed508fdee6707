import {string} from 'yup';
import {readCoordinate, type Axis} from '../../core/geo/coordinates';
import {trimDecimals} from '../../core/units/decimals';
import {zoneAt} from '../../data/places/places';
import type {Coordinates, Place} from '../../typings/place';
import {skyText} from './messages';

export interface PlaceValues {
  lat: string;
  lon: string;
  /** Holds only while the lookup still gives the zone that it replaced. */
  zone: {tzId: string; replaces: string} | null;
}

const coordinateSchema = (axis: Axis) =>
  string().test((typed, context) => {
    const {problem} = readCoordinate(typed ?? '', axis);
    return (
      !problem || context.createError({message: skyText(`problem.${problem}`)})
    );
  });

export const placeSchemas = () => ({
  lat: coordinateSchema('lat'),
  lon: coordinateSchema('lon'),
});

export const coordinateTexts = ({lat, lon}: Coordinates) => ({
  lat: trimDecimals(lat, 6),
  lon: trimDecimals(lon, 6),
});

export const placeValues = (place: Omit<Place, 'name'> | null): PlaceValues =>
  place
    ? {
        ...coordinateTexts(place),
        zone: {tzId: place.tzId, replaces: zoneAt(place)},
      }
    : {lat: '', lon: '', zone: null};

/** Null until both coordinates can be read. */
export const readPlace = (values: PlaceValues): Omit<Place, 'name'> | null => {
  const lat = readCoordinate(values.lat, 'lat');
  const lon = readCoordinate(values.lon, 'lon');
  if (lat.problem || lon.problem) {
    return null;
  }
  const where = {lat: lat.value, lon: lon.value};
  const found = zoneAt(where);
  return {
    ...where,
    tzId: values.zone?.replaces === found ? values.zone.tzId : found,
  };
};
