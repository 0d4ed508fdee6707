import type {NetworkPort} from '../../device/ports/network';

export const fakeNetwork = (): NetworkPort => ({});
