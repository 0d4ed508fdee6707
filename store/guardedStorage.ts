import {integer, min, record, string, type, unknown} from 'superstruct';
import type {Device} from '../device/ports/device';
import type {Migration, StoredFields} from './migrations';
import {salvage, type StoredShape} from './salvage';
import type {StorageTrouble} from './storageHealth';

export interface GuardOptions extends Pick<Device, 'storage' | 'clock'> {
  shape: StoredShape;
  migrations: Migration[];
  /** Null once a write succeeds after one that failed. */
  report: (trouble: StorageTrouble | null) => void;
}

export interface GuardedStorage {
  getItem(key: string): Promise<StoredFields | undefined>;
  setItem(key: string, state: StoredFields): Promise<void>;
  removeItem(): Promise<void>;
}

const envelope = type({
  version: min(integer(), 1),
  fields: record(string(), unknown()),
});

const open = (
  text: string,
  {shape, migrations}: GuardOptions,
): ReturnType<typeof salvage> | 'newer' => {
  try {
    const {version, fields} = envelope.create(JSON.parse(text));
    return version > migrations.length + 1
      ? 'newer'
      : salvage(
          migrations
            .slice(version - 1)
            .reduce((older, step) => step(older), fields),
          shape,
        );
  } catch {
    return {fields: {}, whole: false};
  }
};

/**
 * One slice's storage for redux-persist, which by itself writes defaults over
 * whatever it failed to read. This writes only once the stored text is understood or set aside.
 */
export const guardStorage = (options: GuardOptions): GuardedStorage => {
  const {storage, clock, migrations, report} = options;
  let writable = false;
  let failing = false;

  const read = async (key: string): Promise<StoredFields | undefined> => {
    const text = await storage.getItem(key);
    const opened =
      text === null ? {fields: undefined, whole: true} : open(text, options);
    if (opened === 'newer') {
      report('newer');
      return undefined;
    }
    writable =
      opened.whole ||
      (await storage
        .setItem(`${key}.damaged.${clock.now()}`, String(text))
        .then(
          () => true,
          () => false,
        ));
    if (!opened.whole) {
      report(writable ? 'damaged' : 'unread');
    }
    return opened.fields;
  };

  return {
    getItem: key =>
      read(key).catch(() => {
        report('unread');
        return undefined;
      }),
    setItem: async (key, state) => {
      if (!writable) {
        return;
      }
      const fields = {...state, _persist: undefined};
      const failed = await storage
        .setItem(key, JSON.stringify({version: migrations.length + 1, fields}))
        .then(
          () => false,
          () => true,
        );
      if (failed || failing) {
        report(failed ? 'unsaved' : null);
      }
      failing = failed;
    },
    // redux-persist asks for this, but only its purge calls it.
    removeItem: () => Promise.reject(new Error('Stored data is never purged')),
  };
};
