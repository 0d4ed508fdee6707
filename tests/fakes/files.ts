import type {FilesPort, SharedDocument} from '../../device/ports/files';

export interface FakeFiles extends FilesPort {
  /** What reached the share sheet, oldest first. */
  shared: SharedDocument[];
}

export const fakeFiles = (): FakeFiles => {
  const shared: SharedDocument[] = [];
  return {
    shared,
    shareDocument: async document => {
      shared.push(document);
    },
  };
};
