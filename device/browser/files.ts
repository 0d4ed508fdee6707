import type {FilesPort} from '../ports/files';

export const browserFiles = {} as FilesPort;
