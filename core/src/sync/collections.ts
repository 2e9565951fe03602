import { z } from 'zod';
import { type Author, MAX_BLOCKED_AUTHOR_COUNT, profileSchema } from '../api/account';
import { idSchema, type LatLon } from '../api/common';
import { routePlanSchema } from '../api/routing';
import {
  revisionSchema,
  syncedRecordSchema,
  tripLineSchema,
  tripSchema,
  tripServerShape,
} from '../api/trips';
import { waypointSchema } from '../api/waypoints';
import { createPlanOptions, createStop, encodePlan } from '../routing/plan';

type ColumnType = 'scalar' | 'boolean' | 'json';
type Fields<Shape extends z.ZodRawShape> = z.infer<z.ZodObject<Shape>>;
type RequiredField<Shape> = Exclude<
  { [Name in keyof Shape]: undefined extends z.input<Shape[Name]> ? never : Name }[keyof Shape],
  keyof typeof syncedRecordSchema.shape
>;

/**
 * Where the older value goes when two devices changed one merge group.
 * - `discard`: nowhere. The owner has one record, with the owner's id, and it is never deleted.
 * - `copyTrip`: into a conflict copy, which also receives what is added to a deleted trip.
 * - `copyRecord`: into a conflict copy of the record. It needs a `name`.
 * - `copyParent`: into a conflict copy of its trip. A trip has one record, with the trip's id, which merges whole.
 */
export type ConflictPolicy = 'discard' | 'copyTrip' | 'copyRecord' | 'copyParent';

interface Declaration<Shape extends z.ZodRawShape, ServerShape, Field = keyof Shape & string> {
  /** A field added after the collection's first release needs a default, since older apps omit it. */
  schema: z.ZodObject<Shape>;
  /** The fields that only the server writes. */
  serverShape?: ServerShape;
  /** Each required field has a column. All others share one JSON column, and so need no migration. */
  columns: NoInfer<Record<RequiredField<Shape & ServerShape>, ColumnType>>;
  parent: 'tripId' extends keyof Shape ? 'trips' : null;
  conflictPolicy: 'name' extends keyof Shape ? ConflictPolicy : 'discard' | 'copyParent';
  /** Fields that change and conflict as one value. Every other field is a group of its own. */
  mergeGroups?: Field[][];
  /** Maps a computed field to the group that it follows. It never conflicts. */
  derivedFields?: Partial<Record<Field & string, Field>>;
  /** Groups whose older value is discarded whatever the policy. */
  transientFields?: Field[];
  /** The fields whose two values combine in a conflict. A conflict copy of the record takes the result too. */
  combineFields?(first: Fields<Shape>, second: Fields<Shape>): Partial<Fields<Shape>>;
  /** The positions in `record` that need a privacy zone. */
  listHomes?(record: Fields<Shape>): LatLon[];
  /** Replaces the content of a purged record. Null if records are never deleted. */
  tombstone: NoInfer<
    | (Record<Exclude<RequiredField<Shape>, 'createdAt' | 'tripId'>, unknown> &
        Partial<Fields<Shape> & { isPurged: true }>)
    | null
  >;
  /** A record can be megabytes, so it is pushed after the track points, which carry the live position. */
  isLarge?: true;
  /** The subject of a sentence that the traveller reads. */
  label: string;
}

interface Definition<Shape extends z.ZodRawShape, ServerShape extends z.ZodRawShape> extends Omit<
  Declaration<Shape, ServerShape, string>,
  'columns'
> {
  storedSchema: z.ZodObject<Shape & ServerShape & typeof OWNERSHIP_SHAPE>;
  columns: Record<string, ColumnType>;
  defaults: Record<string, unknown>;
  /** Every group, each named after its first field. */
  mergeGroups: string[][];
}

const OWNERSHIP_SHAPE = { ownerId: idSchema, revision: revisionSchema };

/** No field may be `.optional()`: a push that omits a field leaves it unchanged, so it could never be cleared. */
function defineCollection<
  Shape extends Record<string, z.ZodType<NonNullable<unknown> | null>>,
  ServerShape extends z.ZodRawShape = Record<never, never>,
>(declaration: Declaration<Shape, ServerShape>): Definition<Shape, ServerShape> {
  const { schema, serverShape, conflictPolicy, mergeGroups = [], derivedFields = {} } = declaration;
  const columns: Record<string, ColumnType> = {
    ...{ id: 'scalar', ownerId: 'scalar', revision: 'scalar', updatedAt: 'scalar', deleted: 'boolean' },
    ...declaration.columns,
  };
  const optionalFields = Object.entries(schema.shape).filter(([name]) => !(name in columns));
  const defaults = Object.fromEntries(
    optionalFields.map(([name, field]) => [name, z.parse(field, undefined)]),
  );
  // Stored hashes depend on this order, which is that of `columns` and not that of the schema.
  const names = [...Object.keys(columns), ...Object.keys(defaults).sort()].filter(
    (name) =>
      name in schema.shape && !(name in derivedFields) && name !== 'createdAt' && name !== 'updatedAt',
  );
  const ungroupedNames = names.filter((name) => name !== 'id' && !mergeGroups.flat().includes(name));
  return {
    ...declaration,
    storedSchema: z.object({ ...schema.shape, ...serverShape, ...OWNERSHIP_SHAPE }),
    columns,
    defaults,
    mergeGroups:
      conflictPolicy === 'copyParent' ? [names] : [...mergeGroups, ...ungroupedNames.map((name) => [name])],
  } as Definition<Shape, ServerShape>;
}

const ORIGIN = { lat: 0, lon: 0 };
const BLANK_STOP = createStop('point', ORIGIN);

/** The union of two lists of blocked authors. */
function combineAuthors(first: Author[] | null, second: Author[] | null): Author[] {
  const authorsById = new Map([...(first ?? []), ...(second ?? [])].map((author) => [author.id, author]));
  return [...authorsById.values()].slice(0, MAX_BLOCKED_AUTHOR_COUNT);
}

/** Every synced collection, parents first. Each has a table of its name on the device and on the server. */
export const DEFINITIONS = {
  profiles: defineCollection({
    // A profile written while signed out has an id that is not a UUID.
    schema: syncedRecordSchema.extend({ ...profileSchema.shape, id: z.string() }),
    columns: {
      displayName: 'scalar',
      homeTown: 'scalar',
      vehicle: 'scalar',
      home: 'json',
      fuelRangeKm: 'scalar',
    },
    parent: null,
    conflictPolicy: 'discard',
    combineFields: (first, second) => ({
      blockedAuthors: combineAuthors(first.blockedAuthors, second.blockedAuthors),
    }),
    listHomes: ({ home }) => (home ? [home] : []),
    tombstone: null,
    label: 'Your profile',
  }),
  trips: defineCollection({
    schema: tripSchema,
    serverShape: tripServerShape,
    columns: {
      name: 'scalar',
      notes: 'scalar',
      state: 'scalar',
      createdAt: 'scalar',
      shareToken: 'scalar',
      conflictReason: 'scalar',
    },
    parent: null,
    conflictPolicy: 'copyTrip',
    mergeGroups: [['state', 'recordingsEndedAt']],
    transientFields: ['state'],
    tombstone: { name: 'Deleted trip', notes: '', state: 'completed', isPurged: true },
    label: 'A trip',
  }),
  waypoints: defineCollection({
    schema: waypointSchema,
    columns: {
      tripId: 'scalar',
      name: 'scalar',
      note: 'scalar',
      lat: 'scalar',
      lon: 'scalar',
      threeWords: 'scalar',
      createdAt: 'scalar',
    },
    parent: 'trips',
    conflictPolicy: 'copyRecord',
    mergeGroups: [['lat', 'lon']],
    derivedFields: { threeWords: 'lat' },
    combineFields: (first, second) => ({ isPrivate: first.isPrivate || second.isPrivate }),
    // A plan's stop outlives its waypoint, and a share reads `isPrivate` from the tombstone.
    tombstone: {
      ...ORIGIN,
      name: 'Deleted waypoint',
      note: '',
      threeWords: null,
      tripId: null,
      isPrivate: true,
    },
    label: 'A waypoint',
  }),
  tripLines: defineCollection({
    schema: tripLineSchema,
    columns: { tripId: 'scalar', name: 'scalar', note: 'scalar', segmentIds: 'json', isRemoved: 'boolean' },
    parent: 'trips',
    conflictPolicy: 'copyRecord',
    // A copy would have no segments of its own.
    transientFields: ['name', 'note', 'isRemoved'],
    tombstone: { name: 'Deleted line', note: '', segmentIds: [], isRemoved: true },
    label: 'A line',
  }),
  routePlans: defineCollection({
    schema: routePlanSchema,
    columns: {
      tripId: 'scalar',
      stops: 'json',
      profile: 'scalar',
      departureDate: 'scalar',
      allowedClosureIds: 'json',
      distanceM: 'scalar',
      durationS: 'scalar',
      unsealedM: 'scalar',
      encodedGeometry: 'scalar',
      details: 'json',
    },
    parent: 'trips',
    conflictPolicy: 'copyParent',
    listHomes: ({ stops }) => stops.filter((stop) => stop.kind === 'home'),
    tombstone: encodePlan({ ...createPlanOptions([BLANK_STOP, BLANK_STOP]), route: null }),
    isLarge: true,
    label: 'A route plan',
  }),
};

export type Collection = keyof typeof DEFINITIONS;
/** The fields that a device writes. */
export type Records = { [Name in Collection]: z.infer<(typeof DEFINITIONS)[Name]['schema']> };
export type ColumnName<Name extends Collection> =
  RequiredField<(typeof DEFINITIONS)[Name]['storedSchema']['shape']> | keyof typeof syncedRecordSchema.shape;
/** Trip content that is uploaded by requests of its own and never merged. */
export type Attachment = 'segments' | 'photos';

export const COLLECTIONS = Object.keys(DEFINITIONS) as Collection[];
export const CHILD_COLLECTIONS = COLLECTIONS.filter((name) => DEFINITIONS[name].parent);

/** Everything that a trip holds. A record's version is the value of `versionField`, or 0 without one. */
export const TRIP_CONTENT: {
  collection: Collection | Attachment;
  versionField: 'revision' | 'pointCount' | null;
}[] = [
  ...CHILD_COLLECTIONS.map((collection) => ({ collection, versionField: 'revision' as const })),
  { collection: 'segments', versionField: 'pointCount' },
  { collection: 'photos', versionField: null },
];

export function isCollection(name: string): name is Collection {
  return name in DEFINITIONS;
}

export function getTableName<Name extends Collection | Attachment>(
  collection: Name,
): Exclude<Name, 'segments'> | 'recordingSegments' {
  return collection === 'segments' ? 'recordingSegments' : (collection as Exclude<Name, 'segments'>);
}

export function mapCollections<Value>(
  createValue: (collection: Collection) => Value,
): Record<Collection, Value> {
  return Object.fromEntries(COLLECTIONS.map((name) => [name, createValue(name)])) as Record<
    Collection,
    Value
  >;
}

export function pickFields(record: object, names: readonly string[]): Record<string, unknown> {
  const fields: Record<string, unknown> = {};
  for (const name of names) {
    const value: unknown = Reflect.get(record, name);
    if (value !== undefined) fields[name] = value;
  }
  return fields;
}

/** The fields of `record` that have no column. */
export function pickExtraFields(collection: Collection, record: object): Record<string, unknown> {
  const { columns } = DEFINITIONS[collection];
  return pickFields(
    record,
    Object.keys(record).filter((name) => !(name in columns)),
  );
}
