import type {LocationPort} from '../ports/location';

export const browserLocation = {} as LocationPort;
