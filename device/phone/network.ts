import type {NetworkPort} from '../ports/network';

export const phoneNetwork = {} as NetworkPort;
