import type {MapPort} from '../ports/map';

// The preview contacts no other host.
export const browserMap: MapPort = {tiles: () => null};
