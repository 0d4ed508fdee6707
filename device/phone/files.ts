import type {FilesPort} from '../ports/files';

export const phoneFiles = {} as FilesPort;
