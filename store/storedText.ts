import {integer, min, object, type} from 'superstruct';
import type {StoragePort} from '../device/ports/storage';
import type {Migration, StoredFields} from './migrations';
import {salvage, type StoredShape} from './salvage';

export interface SliceFormat {
  shape: StoredShape;
  migrations: Migration[];
}

const envelope = type({version: min(integer(), 1), fields: object()});

export const toStoredText = (
  fields: StoredFields,
  {migrations}: SliceFormat,
): string => JSON.stringify({version: migrations.length + 1, fields});

export const openStoredText = (
  text: string,
  {shape, migrations}: SliceFormat,
): ReturnType<typeof salvage> | 'newer' => {
  try {
    const stored = JSON.parse(text);
    // Before the envelope's own check, since a later release may change that too.
    if (stored.version > migrations.length + 1) {
      return 'newer';
    }
    const {version, fields} = envelope.create(stored);
    const steps = migrations.slice(version - 1);
    return salvage(
      steps.reduce((older, step) => step(older), fields),
      shape,
    );
  } catch {
    return {fields: {}, whole: false};
  }
};

/** Copies a damaged text to the first free numbered key, unless an earlier launch already did. */
export const setAside = async (
  storage: StoragePort,
  key: string,
  text: string,
  copy = 1,
): Promise<void> => {
  const aside = `${key}.damaged.${copy}`;
  const there = await storage.getItem(aside);
  if (there === null) {
    await storage.setItem(aside, text);
  } else if (there !== text) {
    await setAside(storage, key, text, copy + 1);
  }
};
