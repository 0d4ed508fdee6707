import {nanoid} from '@reduxjs/toolkit';
import {array, lazy, object, type AnyObjectSchema} from 'yup';
import type {NumberRule} from '../../core/input/rules';
import {LIMITS} from '../../core/limits';
import {textSchema, type NumberReader} from '../../helpers/typing';
import type {GearItem} from '../../typings/gearList';

export const QUANTITY: NumberRule = {
  kind: 'plain',
  min: 1,
  max: 9999,
  whole: true,
  // Messages show the first spelling.
  unit: ['', '×', 'x'],
};

export interface TypedItem {
  key: string;
  name: string;
  qty: string;
}

export interface TypedGearList {
  name: string;
  items: TypedItem[];
}

export const typeItem = (item: GearItem = {name: '', qty: 1}): TypedItem => ({
  key: nanoid(),
  name: item.name,
  qty: String(item.qty),
});

/** A line that was added and never filled in. Formik hands the schema undefined for empty text. */
const isSpare = ({name = '', qty = ''}: Partial<TypedItem>): boolean =>
  !name.trim() && ['', '1'].includes(qty.trim());

export const gearListSchema = (numbers: NumberReader): AnyObjectSchema => {
  const filled = object({
    name: textSchema(LIMITS.nameLength),
    qty: numbers.schema(QUANTITY),
  });
  return object({
    name: textSchema(LIMITS.nameLength),
    items: array(lazy(item => (isSpare(item) ? object() : filled))),
  });
};

/** For items that have passed `gearListSchema`. */
export const readItems = (
  items: TypedItem[],
  numbers: NumberReader,
): GearItem[] =>
  items
    .filter(item => !isSpare(item))
    .map(({name, qty}) => ({
      name: name.trim(),
      qty: numbers.valueOf(qty, QUANTITY),
    }));
