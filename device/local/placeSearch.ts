import {readCoordinates} from '../../core/geo/coordinates';
import {findPlaces} from '../../core/geo/findPlaces';
import {listTowns, placeAt} from '../../data/places/places';
import type {NetworkPort} from '../ports/network';
import type {PlaceSearch} from '../ports/placeSearch';

export const createPlaceSearch = (network: NetworkPort): PlaceSearch => ({
  search: async query => {
    const typed = readCoordinates(query);
    if (!typed.problem) {
      return [placeAt(typed.value)];
    }
    const found = (await network.isOnline())
      ? findPlaces(listTowns(), query)
      : [];
    return found.map(({name, region, lat, lon, tzId}) => ({
      name,
      region,
      lat,
      lon,
      tzId,
    }));
  },
});
