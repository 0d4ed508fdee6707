import type {MediaPort} from '../../device/ports/media';
import type {FakeFiles} from './files';

export const fakeMedia = (_files: FakeFiles): MediaPort => ({});
