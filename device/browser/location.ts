import {readPosition} from '../local/geolocation';
import type {LocationPort} from '../ports/location';

export const browserLocation: LocationPort = {
  locate: () => readPosition(navigator.geolocation),
};
