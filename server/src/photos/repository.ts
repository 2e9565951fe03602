import type { Page } from '@saltbush/core/api/common';
import type { Photo } from '@saltbush/core/api/photos';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { SUBMITTED_NAME } from '../submissions/author-sql';
import { createPage, type PageQuery } from '../submissions/pagination';
import type { UploadForm } from './upload-form';

export type NewPhoto = Omit<UploadForm, 'file'> &
  Pick<Photo, 'id' | 'ownerId' | 'remoteKey' | 'poiName'> & { sizeBytes: number };

type PhotoQuery = SelectQueryBuilder<Tables, 'photos' | 'users', Photo>;

/**
 * False for a photo that only its owner may see whatever its status: one of a trip that is not shared, or a
 * trip's photo that has no position and was not included.
 */
export const IS_PUBLISHABLE = sql<SqlBool>`(NOT photos.deleted AND (photos.trip_id IS NULL OR (
  (photos.lat IS NOT NULL OR photos.is_included) AND EXISTS (
  SELECT FROM trips WHERE trips.id = photos.trip_id AND trips.share_token IS NOT NULL AND NOT trips.deleted))))`;

const IS_PUBLIC = sql<SqlBool>`(photos.status = 'approved' AND ${IS_PUBLISHABLE})`;

function selectPhotos(database: Database): PhotoQuery {
  return database
    .selectFrom('photos')
    .innerJoin('users', 'users.id', 'photos.ownerId')
    .selectAll('photos')
    .select(SUBMITTED_NAME.as('authorName'));
}

async function readNewestPage(query: PhotoQuery, { cursor, limit }: PageQuery): Promise<Page<Photo>> {
  const rows = await query
    .where(sql<SqlBool>`NOT photos.deleted`)
    .where(
      cursor ? sql<SqlBool>`(photos.created_at, photos.id) < (${cursor[1]}, ${cursor[2]})` : sql.lit(true),
    )
    .orderBy('photos.createdAt', 'desc')
    .orderBy('photos.id', 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, ({ createdAt, id }) => [0, createdAt, id]);
}

export function findPhoto(database: Database, id: string): Promise<Photo | undefined> {
  return selectPhotos(database).where('photos.id', '=', id).executeTakeFirst();
}

export function findPhotoVisibility(
  database: Database,
  remoteKey: string,
): Promise<
  | (Pick<Photo, 'ownerId' | 'status' | 'tripId' | 'poiId' | 'lat' | 'lon'> & { isPublishable: SqlBool })
  | undefined
> {
  return database
    .selectFrom('photos')
    .select(['ownerId', 'status', 'tripId', 'poiId', 'lat', 'lon', IS_PUBLISHABLE.as('isPublishable')])
    .where('remoteKey', '=', remoteKey)
    .where('deleted', '=', false)
    .executeTakeFirst();
}

/** The owner's photos and tombstones above `afterRevision`, in revision order. */
export function listPhotoChanges(
  database: Database,
  ownerId: string,
  afterRevision: number,
  limit: number,
): Promise<Photo[]> {
  return selectPhotos(database)
    .where('photos.ownerId', '=', ownerId)
    .where('photos.revision', '>', afterRevision)
    .orderBy('photos.revision')
    .limit(limit)
    .execute();
}

/** Public photos plus the viewer's own. The position and trip of a photo are shown only to its owner. */
export async function listPoiPhotos(
  database: Database,
  poiId: string,
  viewerId: string | null,
  pageQuery: PageQuery,
): Promise<Page<Photo>> {
  const { items, nextCursor } = await readNewestPage(
    selectPhotos(database)
      .where('poiId', '=', poiId)
      .where(sql<SqlBool>`(${IS_PUBLIC} OR photos.owner_id = ${viewerId})`),
    pageQuery,
  );
  return {
    items: items.map((photo) =>
      photo.ownerId === viewerId ? photo : { ...photo, lat: null, lon: null, tripId: null },
    ),
    nextCursor,
  };
}

/** Includes the photos of condition reports, which have neither a POI nor a trip. */
export function listOwnPoiPhotos(
  database: Database,
  ownerId: string,
  pageQuery: PageQuery,
): Promise<Page<Photo>> {
  return readNewestPage(
    selectPhotos(database)
      .where('photos.ownerId', '=', ownerId)
      .where(sql<SqlBool>`(poi_id IS NOT NULL OR trip_id IS NULL)`),
    pageQuery,
  );
}

export async function countPublicPoiPhotos(database: Database, poiId: string): Promise<number> {
  const { photoCount } = await database
    .selectFrom('photos')
    .select(({ fn }) => fn.countAll<number>().as('photoCount'))
    .where('poiId', '=', poiId)
    .where(IS_PUBLIC)
    .executeTakeFirstOrThrow();
  return photoCount;
}

export async function sumPhotoBytes(database: Database, ownerId: string): Promise<number> {
  const { sizeBytes } = await database
    .selectFrom('photos')
    .select(({ fn }) => fn.sum<number | null>('sizeBytes').as('sizeBytes'))
    .where((query) => query.and({ ownerId, deleted: false }))
    .executeTakeFirstOrThrow();
  return sizeBytes ?? 0;
}

/** Deletes the rows; `purgeOrphanedPhotoFiles` then removes their files. */
export async function deleteTripPhotos(database: Database, tripIds: readonly string[]): Promise<void> {
  await database
    .deleteFrom('photos')
    .where(sql<SqlBool>`trip_id = ANY(${tripIds})`)
    .execute();
}

/** Adds nothing when `photo.id` is taken. */
export async function insertPhotoRow(
  transaction: Database,
  photo: NewPhoto,
  revision: number,
  createdAt: string,
): Promise<void> {
  await transaction
    .insertInto('photos')
    .values({
      ...photo,
      revision,
      submittedName: transaction.selectFrom('users').select('displayName').where('id', '=', photo.ownerId),
      takenAt: photo.takenAt ?? createdAt,
      createdAt,
      updatedAt: createdAt,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

/** Resolves to undefined when `ownerId` has no photo with `id`. */
export function markPhotoDeleted(
  transaction: Database,
  { id, ownerId, revision }: Pick<Photo, 'id' | 'ownerId' | 'revision'>,
  updatedAt: string,
): Promise<Pick<Photo, 'ownerId' | 'remoteKey'> | undefined> {
  return transaction
    .updateTable('photos')
    .set({ deleted: true, lat: null, lon: null, revision, updatedAt })
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .returning(['ownerId', 'remoteKey'])
    .executeTakeFirst();
}

/** The keys of the owner's photos that are not deleted. */
export async function listRemoteKeys(database: Database, ownerId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('photos')
    .select('remoteKey')
    .where('ownerId', '=', ownerId)
    .where('deleted', '=', false)
    .execute();
  return rows.map(({ remoteKey }) => remoteKey);
}
