import type {MapPort} from '../ports/map';

export const phoneMap = {} as MapPort;
