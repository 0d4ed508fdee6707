import type {Struct} from 'superstruct';
import type {StoredFields} from './migrations';

type Shape = Pick<Struct, 'type' | 'schema'> & {is(value: unknown): boolean};

/** A superstruct `type({...})` naming the fields of a slice that are stored. */
export interface StoredShape {
  schema: Record<string, Shape>;
}

const isObject = (value: unknown): value is StoredFields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Drops the bad entries of lists and records at any depth, so one bad lens does not cost its rig. */
const prune = (value: unknown, shape: Shape | undefined): unknown => {
  if (!shape || shape.is(value)) {
    return value;
  }
  if (shape.type === 'array' && Array.isArray(value)) {
    const item = shape.schema as Shape;
    return value.map(each => prune(each, item)).filter(each => item.is(each));
  }
  if (!isObject(value)) {
    return value;
  }
  const entries = Object.entries(value);
  const inner = shape.schema as StoredShape['schema'] | null;
  return Object.fromEntries(
    shape.type === 'record'
      ? entries.filter(([key, each]) => shape.is({[key]: each}))
      : entries.map(([key, each]) => [key, prune(each, inner?.[key])]),
  );
};

/** Keeps all that still has its shape. `whole` is false if anything was dropped. */
export const salvage = (
  stored: StoredFields,
  {schema}: StoredShape,
): {fields: StoredFields; whole: boolean} => {
  const fields: StoredFields = {};
  let whole = true;
  for (const [name, shape] of Object.entries(schema)) {
    const value = stored[name];
    if (value === undefined) {
      continue;
    }
    const sound = shape.is(value);
    const kept = sound ? value : prune(value, shape);
    if (sound || shape.is(kept)) {
      fields[name] = kept;
    }
    whole &&= sound;
  }
  return {fields, whole};
};
