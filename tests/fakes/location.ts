import type {LocationPort} from '../../device/ports/location';

export const fakeLocation = (): LocationPort => ({});
