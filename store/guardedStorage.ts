import type {Device} from '../device/ports/device';
import {withDeadline} from './deadline';
import type {StoredFields} from './migrations';
import type {StorageTrouble} from './storageHealth';
import {
  openStoredText,
  setAside,
  toStoredText,
  type SliceFormat,
} from './storedText';

interface GuardOptions extends Pick<Device, 'storage' | 'system'>, SliceFormat {
  /** Null withdraws the last report. */
  report: (trouble: StorageTrouble | null) => void;
}

interface GuardedStorage {
  getItem(key: string): Promise<StoredFields | undefined>;
  setItem(key: string, state: StoredFields): Promise<void>;
  removeItem(): Promise<void>;
}

const READ_DEADLINE_MS = 10000;

/**
 * One slice's storage for redux-persist, which by itself writes defaults over
 * whatever it failed to read. This writes only once the stored text is understood or set aside.
 */
export const guardStorage = (options: GuardOptions): GuardedStorage => {
  const {storage, system, report} = options;
  let barred: StorageTrouble | null = 'unread';
  let onDisk: string | undefined;
  let latest: string | undefined;
  let reminded = false;
  let writes = Promise.resolve();
  let stopRetrying: (() => void) | undefined;

  const read = async (key: string): Promise<StoredFields | undefined> => {
    const text = await withDeadline(
      storage.getItem(key).catch(() => storage.getItem(key)),
      READ_DEADLINE_MS,
    );
    if (text === null) {
      barred = null;
      return undefined;
    }
    const opened = openStoredText(text, options);
    if (opened === 'newer') {
      barred = 'newer';
      return undefined;
    }
    if (opened.whole) {
      barred = null;
      onDisk = text;
      return opened.fields;
    }
    await setAside(storage, key, text).then(
      () => {
        barred = null;
        report('damaged');
      },
      () => {},
    );
    return opened.fields;
  };

  const writeLatest = async (key: string): Promise<void> => {
    const text = latest;
    if (text === undefined || text === onDisk) {
      return;
    }
    try {
      await storage.setItem(key, text);
      onDisk = text;
      if (stopRetrying) {
        stopRetrying();
        stopRetrying = undefined;
        report(null);
      }
    } catch {
      onDisk = undefined;
      // Freeing space means leaving the app, so leaving and returning both try again.
      stopRetrying ??= system.watchForeground(() => queueWrite(key));
      report('unsaved');
    }
  };
  // One at a time, so that a slow write cannot land on top of a later one.
  const queueWrite = (key: string): Promise<void> =>
    (writes = writes.then(() => writeLatest(key)));

  return {
    getItem: async key => {
      const fields = await read(key).catch(() => undefined);
      if (barred) {
        report(barred);
      }
      return fields;
    },
    setItem: async (key, state) => {
      const text = toStoredText({...state, _persist: undefined}, options);
      const changed = latest !== undefined && text !== latest;
      latest = text;
      if (!barred) {
        await queueWrite(key);
      } else if (changed && !reminded) {
        // Says it again at the first change that is not kept, in case it was dismissed.
        reminded = true;
        report(null);
        report(barred);
      }
    },
    // redux-persist asks for this, but only its purge calls it.
    removeItem: () => Promise.reject(new Error('Stored data is never purged')),
  };
};
