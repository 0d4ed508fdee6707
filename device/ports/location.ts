import type {Coordinates} from '../../typings/place';

export type LocationTrouble = 'denied' | 'unavailable';

export interface LocationPort {
  /** Asks for permission where it must. Always settles, and never rejects. */
  locate(): Promise<Coordinates | LocationTrouble>;
}
