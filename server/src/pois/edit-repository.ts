import type { Bbox, LatLon, Page } from '@saltbush/core/api/common';
import type { EditMarker, PoiEdit } from '@saltbush/core/api/poi-edits';
import type { PoiDetails } from '@saltbush/core/api/pois';
import { listEditMarkers } from '@saltbush/core/pois/edits';
import { type Insertable, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import type { MapStorage } from '../map-data/versions';
import type { ModerationSource } from '../submissions/moderation-source';
import { createPage, type PageQuery } from '../submissions/pagination';
import { listPoiDetails, listPoiRecords } from '../submissions/poi-details';

const MAX_MARKED_POI_COUNT = 1_000;

/** A query for the `poi_id` of each approved edit that meets `condition`. */
export function selectEditedPoiIds(condition: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`SELECT poi_id FROM poi_edits WHERE status = 'approved' AND ${condition}`;
}

/** Every POI that travellers have added or corrected, closed ones included. */
export function listEditedPois(database: Database, map: MapStorage): Promise<PoiDetails[]> {
  return listPoiDetails(database, map, selectEditedPoiIds(sql.lit(true)));
}

export async function listMarkersInBbox(
  database: Database,
  map: MapStorage,
  bbox: Bbox,
): Promise<EditMarker[]> {
  const poiIds = selectEditedPoiIds(
    sql`geom && ST_MakeEnvelope(${sql.join(bbox)}, 4326) AND changes ?| ARRAY['name', 'position', 'isClosed']`,
  );
  return (await listPoiRecords(database, map, sql`${poiIds} LIMIT ${MAX_MARKED_POI_COUNT}`)).flatMap(
    listEditMarkers,
  );
}

export function findPoiEdit(
  database: Database,
  id: string,
): Promise<(PoiEdit & { authorId: string | null }) | undefined> {
  return database.selectFrom('poiEdits').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function insertPoiEdit(
  database: Database,
  edit: Omit<Insertable<Tables['poiEdits']>, 'geom'>,
  { lat, lon }: LatLon,
): Promise<void> {
  await database
    .insertInto('poiEdits')
    .values({ ...edit, geom: sql`ST_SetSRID(ST_MakePoint(${lon}, ${lat}), 4326)` })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function listOwnPoiEdits(
  database: Database,
  authorId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PoiEdit>> {
  const rows = await database
    .selectFrom('poiEdits')
    .selectAll()
    .where('authorId', '=', authorId)
    .where(cursor ? sql<SqlBool>`(submitted_at, id) < (${cursor[1]}, ${cursor[2]})` : sql.lit(true))
    .orderBy('submittedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, ({ submittedAt, id }) => [0, submittedAt, id]);
}

/** Resolves to false when `authorId` has no pending or rejected edit with `id`. */
export async function deleteUnapprovedEdit(
  database: Database,
  authorId: string,
  id: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('poiEdits')
    .where('id', '=', id)
    .where('authorId', '=', authorId)
    .where('status', '<>', 'approved')
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export const poiEditModerationSource: ModerationSource = {
  kind: 'place',
  submissionsQuery: sql`
    SELECT id, author_id, status, revision, submitted_at,
      jsonb_build_object('kind', 'poi', 'id', poi_id, 'name', poi_name) AS subject,
      jsonb_build_object('changes', changes, 'poiKind', kind, 'observedOn', observed_on) AS content
    FROM poi_edits WHERE author_id IS NOT NULL`,
  async updateStatus(transaction, { id, revision, status, rejectionReason }) {
    await transaction
      .updateTable('poiEditRevision')
      .set({ revision: sql`revision + 1` })
      .execute();
    const { numUpdatedRows } = await transaction
      .updateTable('poiEdits')
      .set({ status, rejectionReason, revision: revision + 1 })
      .where('id', '=', id)
      .where('revision', '=', revision)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  },
};
