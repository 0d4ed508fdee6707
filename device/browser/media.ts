import type {MediaPort} from '../ports/media';

export const browserMedia = {} as MediaPort;
