import {keptNames, type KeptRole} from '../core/captures/keptNames';
import type {FilesPort} from '../device/ports/files';
import type {Capture, CaptureRecord} from '../typings/capture';
import {writeRecord} from './captureRecords';
import {capturesAdded, capturesRemoved} from './captures';
import type {Thunk} from './thunk';

/** Temporary files' paths. */
export type CaptureParts = Partial<Record<KeptRole, string>>;

/** What will not go now is tidied at the next launch. */
const removeFiles = (files: FilesPort, id: string): Promise<unknown> =>
  Promise.all(
    Object.values(keptNames(id)).map(name =>
      files.remove(name).catch(() => {}),
    ),
  );

/** Keeps all of a capture or none of it. The record goes last, since it marks the files as whole. */
export const keepCapture =
  (record: CaptureRecord, parts: CaptureParts): Thunk<Promise<void>> =>
  async (dispatch, _, {files}) => {
    const {capture} = record;
    const names = keptNames(capture.id);
    try {
      for (const [role, path] of Object.entries(parts)) {
        await files.keep(path, names[role as KeptRole]);
      }
      await writeRecord(files, record);
    } catch (error) {
      await Promise.all(Object.values(parts).map(files.discard));
      await removeFiles(files, capture.id);
      throw error;
    }
    dispatch(capturesAdded([capture]));
  };

/** The main file goes first, since its absence marks the rest as litter. Rejects if one would not go. */
export const deleteCaptures =
  (captures: Capture[]): Thunk<Promise<void>> =>
  async (dispatch, _, {files}) => {
    const gone: string[] = [];
    try {
      for (const {id, fileUri} of captures) {
        await files.remove(fileUri);
        gone.push(id);
      }
    } finally {
      dispatch(capturesRemoved(gone));
      for (const id of gone) {
        await removeFiles(files, id);
      }
    }
  };
