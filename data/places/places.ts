import lookUpZone from '@photostructure/tz-lookup';
import type {Coordinates, Place} from '../../typings/place';
import {TOWN_ROWS} from './towns';

const readRow = (row: string) => {
  const [name, region, lat, lon, tzId, key, around] = row.split('|');
  return {name, region, lat: Number(lat), lon: Number(lon), tzId, key, around};
};

let towns: ReturnType<typeof readRow>[] | undefined;

/** Largest first. Read on first use, so that start-up does not pay for it. */
export const listTowns = () => (towns ??= TOWN_ROWS.split('\n').map(readRow));

/** About 4 km. */
const TOWN_RADIUS_DEGREES = 0.035;

/** The lookup's grid is coarse at borders, so a point inside a listed town takes that town's zone. */
export const zoneAt = ({lat, lon}: Coordinates): string => {
  const narrowing = Math.cos((lat * Math.PI) / 180);
  const distance = (town: Coordinates) =>
    Math.hypot(town.lat - lat, (town.lon - lon) * narrowing);
  const [nearest] = listTowns()
    .filter(
      town =>
        Math.abs(town.lat - lat) < TOWN_RADIUS_DEGREES &&
        distance(town) < TOWN_RADIUS_DEGREES,
    )
    .sort((a, b) => distance(a) - distance(b));
  return nearest?.tzId ?? lookUpZone(lat, lon);
};

export const placeAt = ({lat, lon}: Coordinates): Place => ({
  name: '',
  lat,
  lon,
  tzId: zoneAt({lat, lon}),
});
