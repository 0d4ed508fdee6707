import type {MapPort} from '../ports/map';

export const browserMap = {} as MapPort;
