import type {Struct} from 'superstruct';
import type {StoredFields} from './migrations';

/** A superstruct `type({...})` naming the fields of a slice that are stored. */
export interface StoredShape {
  schema: Record<
    string,
    Pick<Struct, 'type' | 'schema'> & {is(value: unknown): boolean}
  >;
}

/** Keeps each field, and each item of a list, that still has its shape. */
export const salvage = (
  stored: StoredFields,
  {schema}: StoredShape,
): {fields: StoredFields; whole: boolean} => {
  const fields: StoredFields = {};
  let whole = true;
  for (const [name, shape] of Object.entries(schema)) {
    const value = stored[name];
    if (shape.type === 'array' && Array.isArray(value)) {
      const items = value.filter(item => (shape.schema as Struct).is(item));
      fields[name] = items;
      whole &&= items.length === value.length;
    } else if (value !== undefined && shape.is(value)) {
      fields[name] = value;
    } else {
      whole &&= value === undefined;
    }
  }
  return {fields, whole};
};
