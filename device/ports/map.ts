import type {ComponentType} from 'react';
import type {Size} from '../../typings/geometry';
import type {Coordinates, Viewport} from '../../typings/place';

export interface TilesProps extends Size {
  /** The map goes here whenever this is a new object. Between times the user moves it. */
  goal: Viewport;
  onMove: (view: Viewport) => void;
  onPress: (where: Coordinates) => void;
  /** False when tiles are overdue, and true once they have come. */
  onTiles: (loaded: boolean) => void;
}

export interface MapPort {
  /** A north-up map with nothing drawn on it. Null where there is no map service. */
  tiles(): ComponentType<TilesProps> | null;
}
