import type {MediaPort} from '../ports/media';

export const phoneMedia = {} as MediaPort;
