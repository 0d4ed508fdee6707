import type {NetworkPort} from '../ports/network';

export const browserNetwork = {} as NetworkPort;
