import {keptNames, ownerOf} from '../core/captures/keptNames';
import type {Device} from '../device/ports/device';
import {readRecord} from '../store/captureRecords';
import {capturesAdded, capturesRemoved} from '../store/captures';
import type {ToolkitStore} from '../store/createStore';
import type {Capture} from '../typings/capture';

const tidy = async (store: ToolkitStore, {files}: Device): Promise<void> => {
  const {captures, storageHealth} = store.getState();
  const names = new Set(await files.list());
  const listed = new Set(captures.items.map(({id}) => id));
  const strays = [...new Set([...names].map(ownerOf))].filter(
    id => !listed.has(id),
  );

  const restored: Capture[] = [];
  const litter = new Set(
    captures.items.filter(({fileUri}) => !names.has(fileUri)).map(({id}) => id),
  );
  for (const id of strays) {
    if (!names.has(keptNames(id).record)) {
      litter.add(id);
      continue;
    }
    // Files whose record cannot be read may still be somebody's picture, so they stay.
    const record = await readRecord(files, id).catch(() => null);
    if (record?.capture.id === id && names.has(record.capture.fileUri)) {
      restored.push(record.capture);
    } else if (record?.capture.id === id) {
      litter.add(id);
    }
  }

  if (restored.length) {
    restored.sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt));
    store.dispatch(capturesAdded(restored));
  }
  if (litter.size && !storageHealth.troubles.captures) {
    store.dispatch(capturesRemoved([...litter]));
    for (const name of [...names].filter(each => litter.has(ownerOf(each)))) {
      await files.remove(name);
    }
  }
};

/**
 * Makes entries and files agree again after an interrupted save or delete, and
 * restores lost entries from their records. While the stored list is in doubt it deletes nothing.
 */
export const tidyCaptureFiles = (store: ToolkitStore, device: Device): void => {
  tidy(store, device).catch(error => device.telemetry.recordError(error));
};
