import { v5 as createUuidV5 } from 'uuid';
import { profileSchema } from '../api/account';
import { routePlanSchema } from '../api/routing';
import type { Collection } from '../api/sync';

const ID_NAMESPACE = '7b0c6f0e-5a52-4d0b-9d55-3c1f0a8e64b2';

/** Each group of fields changes, merges and conflicts as one value, named after its first field. */
const FIELD_GROUPS: Record<Collection, string[][]> = {
  profiles: Object.keys(profileSchema.shape).map((name) => [name]),
  trips: [['name'], ['notes'], ['state'], ['deleted']],
  waypoints: [['name'], ['note'], ['lat', 'lon'], ['tripId'], ['deleted']],
  // A plan's geometry and figures are computed from its stops, so mixing two plans would be meaningless.
  routePlans: [Object.keys(routePlanSchema.shape).filter((name) => name !== 'updatedAt')],
};

/** One version of a record, reduced to a hash per field group. */
export type FieldHashes = Record<string, string>;

/** A UUID that depends only on `values`. */
export function deriveId(...values: unknown[]): string {
  return createUuidV5(JSON.stringify(values), ID_NAMESPACE);
}

function readFields(record: object, names: string[]): [name: string, value: unknown][] {
  return names.map((name) => [name, Reflect.get(record, name)]);
}

/** A missing field hashes as null. */
export function hashFields(collection: Collection, record: object): FieldHashes {
  return Object.fromEntries(
    FIELD_GROUPS[collection].map((names) => [names[0], deriveId(readFields(record, names))]),
  );
}

/** With an unknown `base`, every group counts as changed. */
export function listChangedFields(hashes: FieldHashes, base: FieldHashes | null): string[] {
  return Object.keys(hashes).filter((name) => hashes[name] !== base?.[name]);
}

/**
 * Three-way merge. A field that one side changed since `base` takes that side's value. A field that both
 * changed to different values goes to the newer `updatedAt`, or to `stored` on a tie, and the other
 * side is returned as `loser`.
 */
export function mergeRecords<Value extends { updatedAt: string }>(
  collection: Collection,
  base: FieldHashes | null,
  stored: Value,
  incoming: Value,
): { merged: Value; loser: Value | null } {
  const storedHashes = hashFields(collection, stored);
  const incomingHashes = hashFields(collection, incoming);
  const storedChanges = listChangedFields(storedHashes, base);
  if (storedChanges.length === 0) return { merged: { ...stored, ...incoming }, loser: null };

  const isIncomingNewer = Date.parse(incoming.updatedAt) > Date.parse(stored.updatedAt);
  const [newer, older] = isIncomingNewer ? [incoming, stored] : [stored, incoming];
  const changes = listChangedFields(incomingHashes, base).filter(
    (name) => incomingHashes[name] !== storedHashes[name],
  );
  const conflicts = changes.filter((name) => storedChanges.includes(name));
  const acceptedNames = FIELD_GROUPS[collection]
    .filter(([name = '']) => changes.includes(name) && (isIncomingNewer || !conflicts.includes(name)))
    .flat();
  return {
    merged: {
      ...stored,
      ...Object.fromEntries(readFields(incoming, acceptedNames)),
      updatedAt: newer.updatedAt,
    },
    loser: conflicts.length > 0 ? older : null,
  };
}
