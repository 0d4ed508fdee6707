import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {StoragePort} from '../ports/storage';

// The name is the database file's: changing it strands every user's data.
const database = createAsyncStorage('toolkit');

// Android can save a row over 2 MB and then fail to read it. A character takes up to 3 bytes.
const FULL_PART = 500000;

const partKey = (key: string, index: number) =>
  index ? `${key}#${index}` : key;

/** Every part but the last is full, so the last can be empty. */
const partsOf = (text: string): string[] => {
  if (text.length < FULL_PART) {
    return [text];
  }
  // Half an emoji would not survive the trip to native code.
  const end = FULL_PART + (/[\ud800-\udbff]/.test(text[FULL_PART - 1]) ? 1 : 0);
  return [text.slice(0, end), ...partsOf(text.slice(end))];
};

const readFrom = async (key: string, index: number): Promise<string | null> => {
  const part = await database.getItem(partKey(key, index));
  return part && part.length >= FULL_PART
    ? part + ((await readFrom(key, index + 1)) ?? '')
    : part;
};

export const phoneStorage: StoragePort = {
  getItem: key => readFrom(key, 0),
  // One transaction, so a text is never left half written.
  setItem: (key, text) =>
    database.setMany(
      Object.fromEntries(
        partsOf(text).map((part, index) => [partKey(key, index), part]),
      ),
    ),
};
