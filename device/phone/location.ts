import type {LocationPort} from '../ports/location';

export const phoneLocation = {} as LocationPort;
