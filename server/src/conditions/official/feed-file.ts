import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import type { Position } from '@saltbush/core/api/common';
import { formatBytes } from '@saltbush/core/format/units';
import { z } from 'zod';
import { OperatorError } from '../../operator-error';
import {
  type EventGeometry,
  type EventReader,
  feedIdSchema,
  feedTextSchema,
  type OfficialEvent,
} from './event';

const MAX_FILE_BYTES = 100_000_000;

const positionSchema = z
  .tuple([z.number(), z.number()], z.unknown())
  .transform(([lon, lat]): Position => [lon, lat])
  .refine(
    ([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90,
    'expected [longitude, latitude] in WGS 84',
  );
const lineSchema = z.array(positionSchema).min(2);
const polygonSchema = z.array(z.array(positionSchema).min(4)).min(1);

function createShapeSchema<Type extends string, Coordinates>(
  type: Type,
  coordinates: z.ZodType<Coordinates>,
): z.ZodObject<{ type: z.ZodLiteral<Type>; coordinates: z.ZodType<Coordinates> }> {
  return z.object({ type: z.literal(type), coordinates });
}

const shapeSchema = z.discriminatedUnion('type', [
  createShapeSchema('Point', positionSchema),
  createShapeSchema('MultiPoint', z.array(positionSchema)),
  createShapeSchema('LineString', lineSchema),
  createShapeSchema('MultiLineString', z.array(lineSchema)),
  createShapeSchema('Polygon', polygonSchema),
  createShapeSchema('MultiPolygon', z.array(polygonSchema)),
]);

const geometrySchema = z
  .discriminatedUnion('type', [
    shapeSchema,
    z.object({ type: z.literal('GeometryCollection'), geometries: z.array(shapeSchema) }),
  ])
  .nullish()
  .transform((geometry): EventGeometry => {
    const shapes = geometry?.type === 'GeometryCollection' ? geometry.geometries : geometry ? [geometry] : [];
    return {
      points: shapes.flatMap(({ type, coordinates }) =>
        type === 'Point' ? [coordinates] : type === 'MultiPoint' ? coordinates : [],
      ),
      lines: shapes.flatMap(({ type, coordinates }) =>
        type === 'LineString' ? [coordinates] : type === 'MultiLineString' ? coordinates : [],
      ),
      polygons: shapes.flatMap(({ type, coordinates }) =>
        type === 'Polygon' ? [coordinates] : type === 'MultiPolygon' ? coordinates : [],
      ),
    };
  });

/** ArcGIS puts `exceededTransferLimit` at the top level or under `properties`, by server version. */
const pagingShape = { exceededTransferLimit: z.boolean().nullish() };
const collectionSchema = z.object({
  ...pagingShape,
  type: z.literal('FeatureCollection'),
  features: z.array(z.unknown()),
  properties: z.object(pagingShape).nullish(),
  authority: feedTextSchema,
  credit: feedTextSchema,
  state: feedTextSchema,
});

export interface FeedFile extends Pick<z.infer<typeof collectionSchema>, 'authority' | 'credit' | 'state'> {
  featureCount: number;
  /** Without the features that the reader skips. An `id` may repeat. */
  events: OfficialEvent[];
}

export function createImportError(reason: string): OperatorError {
  return new OperatorError(`${reason} Nothing was changed.`);
}

async function readJson(filePath: string): Promise<unknown> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw createImportError(`${filePath} does not exist, or is not a file.`);
  if (stats.size > MAX_FILE_BYTES)
    throw createImportError(`${filePath} exceeds the limit of ${formatBytes(MAX_FILE_BYTES)}.`);
  const text = new TextDecoder().decode(await readFile(filePath));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createImportError(
      `${filePath} is truncated, or is not UTF-8 JSON (${(error as Error).message}). Download it again.`,
    );
  }
}

/** Rejects the whole file when any feature is not of the format `formatName`. */
export async function readFeedFile(
  filePath: string,
  formatName: string,
  reader: EventReader,
): Promise<FeedFile> {
  const { data: collection } = collectionSchema.safeParse(await readJson(filePath));
  if (!collection) throw createImportError(`${filePath} is not a GeoJSON FeatureCollection.`);
  if (collection.exceededTransferLimit || collection.properties?.exceededTransferLimit) {
    throw createImportError(
      `${filePath} is one page of a longer result (exceededTransferLimit). Download it in parts that each fit, and import them together.`,
    );
  }
  const featureSchema = z.object({
    id: feedIdSchema.nullish(),
    properties: reader,
    geometry: geometrySchema,
  });
  const events = collection.features.flatMap((feature, index): OfficialEvent[] => {
    const { data, error } = featureSchema.safeParse(feature);
    if (error) {
      const { path, message } = error.issues[0]!;
      throw createImportError(
        `${filePath} is not in the ${formatName} format: feature ${index + 1}, ${path.join('.')}: ${message}.`,
      );
    }
    const { geometry, properties } = data;
    if (!properties) return [];
    const id =
      properties.id ??
      data.id ??
      createHash('sha256').update(JSON.stringify(geometry)).digest('hex').slice(0, 8);
    return [{ ...geometry, ...properties, id }];
  });
  const { authority, credit, state, features } = collection;
  return { authority, credit, state, featureCount: features.length, events };
}
