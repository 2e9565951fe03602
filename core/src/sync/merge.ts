import { v5 as createUuidV5, parse as parseUuid } from 'uuid';
import type { StoredRecord } from '../api/sync';
import { type Collection, DEFINITIONS, pickFields } from './collections';

const ID_NAMESPACE = parseUuid('7b0c6f0e-5a52-4d0b-9d55-3c1f0a8e64b2');

/** The `editedAt` of a value that the app generated. It is overwritten in every conflict, and makes no conflict copy. */
export const GENERATED_EDIT_TIME = '1970-01-01T00:00:00.000Z';

/** One version of a record, reduced to a hash per merge group. */
export type FieldHashes = Record<string, string>;

/** A UUID that depends only on `values`. */
export function deriveId(...values: unknown[]): string {
  return createUuidV5(JSON.stringify(values), ID_NAMESPACE);
}

/** Omits an optional field that is absent or at its default, so that adding one to a schema changes no hash. */
function readGroup(collection: Collection, record: object, names: string[]): [string, unknown][] {
  const { defaults } = DEFINITIONS[collection];
  return names
    .map((name): [string, unknown] => [name, Reflect.get(record, name)])
    .filter(
      ([name, value = defaults[name]]) =>
        !(name in defaults) || JSON.stringify(value) !== JSON.stringify(defaults[name]),
    );
}

/** A missing required field hashes as null. */
export function hashFields(collection: Collection, record: object): FieldHashes {
  return Object.fromEntries(
    DEFINITIONS[collection].mergeGroups.flatMap((names) => {
      const entries = readGroup(collection, record, names);
      return entries.length > 0 ? [[names[0], deriveId(entries)]] : [];
    }),
  );
}

/** With an unknown `base`, every group counts as changed. */
export function listChangedGroups(
  collection: Collection,
  record: object,
  base: FieldHashes | null,
): string[] {
  const groupNames = DEFINITIONS[collection].mergeGroups.map(([name = '']) => name);
  if (!base) return groupNames;
  const hashes = hashFields(collection, record);
  return groupNames.filter((name) => hashes[name] !== base[name]);
}

export function listDifferingGroups(collection: Collection, first: object, second: object): string[] {
  const formatGroup = (record: object, names: string[]): string =>
    JSON.stringify(readGroup(collection, record, names));
  return DEFINITIONS[collection].mergeGroups
    .filter((names) => formatGroup(first, names) !== formatGroup(second, names))
    .map(([name = '']) => name);
}

function getEditTimeMs(record: StoredRecord, groupName: string): number {
  return Date.parse(record.editedAt?.[groupName] ?? record.updatedAt);
}

/** Returns `target` with the values and edit times of `groupNames` from `source`. */
function copyGroups<Value extends StoredRecord>(
  collection: Collection,
  target: Value,
  source: Value,
  groupNames: string[],
): Value {
  const { mergeGroups, derivedFields = {} } = DEFINITIONS[collection];
  const result = {
    ...target,
    ...pickFields(source, mergeGroups.filter(([name = '']) => groupNames.includes(name)).flat()),
    editedAt: { ...target.editedAt, ...pickFields(source.editedAt ?? {}, groupNames) },
  };
  for (const [name, groupName = ''] of Object.entries(derivedFields)) {
    const values = [source, target]
      .filter((record) => !listDifferingGroups(collection, record, result).includes(groupName))
      .map((record) => Reflect.get(record, name));
    Reflect.set(result, name, values.find(Boolean) ?? values[0]);
  }
  return result;
}

/** The fields of `collection` that declare how two values combine. */
export function combineFields(collection: Collection, first: object, second: object): object {
  const definition: { combineFields?(first: object, second: object): object } = DEFINITIONS[collection];
  return definition.combineFields?.(first, second) ?? {};
}

/**
 * Three-way merge. A group that one side changed since `base` takes that side's value. A group that both changed to
 * different values takes the later edit, or `stored` on a tie. `overwrittenRecord` contains every overwritten value.
 */
export function mergeRecords<Value extends StoredRecord>(
  collection: Collection,
  base: FieldHashes | null,
  stored: Value,
  incoming: Value,
): { merged: Value; overwrittenRecord: Value | null } {
  const storedChanges = listChangedGroups(collection, stored, base);
  if (storedChanges.length === 0) return { merged: incoming, overwrittenRecord: null };

  const differences = listDifferingGroups(collection, stored, incoming);
  const changes = listChangedGroups(collection, incoming, base).filter((name) => differences.includes(name));
  const isAccepted = (name: string): boolean =>
    !storedChanges.includes(name) || getEditTimeMs(incoming, name) > getEditTimeMs(stored, name);
  const concurrentChanges = changes.filter((name) => storedChanges.includes(name));
  const combinedFields = pickFields(combineFields(collection, incoming, stored), concurrentChanges);
  const merged = {
    ...copyGroups(collection, stored, incoming, changes.filter(isAccepted)),
    ...combinedFields,
    updatedAt: incoming.updatedAt > stored.updatedAt ? incoming.updatedAt : stored.updatedAt,
  };
  const conflicts = concurrentChanges.filter(
    (name) =>
      !(name in combinedFields) &&
      !DEFINITIONS[collection].transientFields?.includes(name) &&
      (isAccepted(name) ? stored : incoming).editedAt?.[name] !== GENERATED_EDIT_TIME,
  );
  if (conflicts.length === 0) return { merged, overwrittenRecord: null };
  if (conflicts.every(isAccepted)) return { merged, overwrittenRecord: stored };
  return {
    merged,
    overwrittenRecord: copyGroups(collection, incoming, stored, conflicts.filter(isAccepted)),
  };
}
