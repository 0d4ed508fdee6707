import type {FoundPlace} from '../../typings/place';

export interface PlaceSearch {
  /** Best match first. Offline, only typed coordinates are found. */
  search(query: string): Promise<FoundPlace[]>;
}
