import type {NetworkPort} from '../ports/network';
import type {PlaceSearch} from '../ports/placeSearch';

export const createPlaceSearch = (_network: NetworkPort): PlaceSearch => ({});
