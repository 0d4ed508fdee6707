export type StoredFields = Record<string, unknown>;
export type Migration = (fields: StoredFields) => StoredFields;

/**
 * By slice name. A slice with no steps is at version 1, and step n lifts it from
 * version n to n + 1. A new field needs no step: it starts at its default.
 */
export const MIGRATIONS: Record<string, Migration[]> = {};
