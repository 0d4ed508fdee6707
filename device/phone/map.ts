import type {MapPort} from '../ports/map';
import {GoogleTiles} from './GoogleTiles';
import {hasMapsKey} from './mapsKey';

export const phoneMap: MapPort = {
  // Mounting the map without a key is a native crash.
  tiles: () => (hasMapsKey() ? GoogleTiles : null),
};
