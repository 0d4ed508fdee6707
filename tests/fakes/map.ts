import type {MapPort} from '../../device/ports/map';

export const fakeMap = (): MapPort => ({});
