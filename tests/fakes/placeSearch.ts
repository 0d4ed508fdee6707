import type {PlaceSearch} from '../../device/ports/placeSearch';

/** Finds the same place whatever is asked. */
export const fakePlaceSearch = (): PlaceSearch => ({
  search: async () => [
    {
      name: 'Cape Town',
      region: 'Western Cape, South Africa',
      lat: -33.92,
      lon: 18.435,
      tzId: 'Africa/Johannesburg',
    },
  ],
});
