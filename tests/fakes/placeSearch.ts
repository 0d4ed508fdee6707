import type {PlaceSearch} from '../../device/ports/placeSearch';

export const fakePlaceSearch = (): PlaceSearch => ({});
