import { randomBytes } from 'node:crypto';
import type { ModerationStatus } from '@saltbush/core/api/enums';
import {
  formatShareUrl,
  type ShareLink,
  type ShareRequest,
  type ShareStatus,
} from '@saltbush/core/api/sharing';
import { omitHiddenItems } from '@saltbush/core/sharing/privacy-zones';
import { commitRecord } from '@saltbush/core/sync/store';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import { listTripZones } from '../sync-storage/privacy-zones';
import { lockOwner } from '../sync-storage/revisions';
import { createSyncStore } from '../sync-storage/sync-store';
import { readSharedTrip, type TripRow } from './read-shared-trip';

const TOKEN_BYTES = 16;

async function requireOwnTrip(database: Database, ownerId: string, tripId: string): Promise<TripRow> {
  const trip = await database
    .selectFrom('trips')
    .selectAll()
    .where((query) => query.and({ id: tripId, ownerId, deleted: false }))
    .executeTakeFirst();
  if (!trip) throw new HttpError(404, 'trip_not_found', 'This trip is not in your account.');
  return trip;
}

function toShareLink({ config }: ServerContext, token: string): ShareLink {
  return { token, url: formatShareUrl(config.publicUrl, token) };
}

/** The change gets a revision, so the owner's other devices pull it. */
function updateSharing(
  { database, getTime }: ServerContext,
  ownerId: string,
  tripId: string,
  computeChanges: (trip: TripRow) => Partial<TripRow>,
): Promise<Pick<TripRow, 'shareToken'>> {
  return database.transaction().execute(async (transaction) => {
    await lockOwner(transaction, ownerId);
    const trip = await requireOwnTrip(transaction, ownerId, tripId);
    const store = createSyncStore(transaction, ownerId, getTime());
    return commitRecord(store, 'trips', { ...trip, ...computeChanges(trip) });
  });
}

/** A trip that is already shared keeps its link. */
export async function shareTrip(
  context: ServerContext,
  ownerId: string,
  tripId: string,
  { hideStart }: ShareRequest,
): Promise<ShareLink> {
  const newToken = randomBytes(TOKEN_BYTES).toString('hex');
  const { shareToken } = await updateSharing(context, ownerId, tripId, (trip) => ({
    shareToken: trip.shareToken ?? newToken,
    hidesStart: hideStart ?? trip.hidesStart,
  }));
  return toShareLink(context, shareToken ?? newToken);
}

export async function revokeShare(context: ServerContext, ownerId: string, tripId: string): Promise<void> {
  await updateSharing(context, ownerId, tripId, () => ({ shareToken: null }));
}

/** `ownerRevision` changes whenever anything that a viewer sees does. */
export function findTripByToken(
  database: Database,
  token: string,
): Promise<(TripRow & { ownerRevision: number | null }) | undefined> {
  return database
    .selectFrom('trips')
    .leftJoin('revisionCounters', 'revisionCounters.ownerId', 'trips.ownerId')
    .selectAll('trips')
    .select('revisionCounters.revision as ownerRevision')
    .where((query) => query.and({ shareToken: token, deleted: false }))
    .executeTakeFirst();
}

export async function readShareStatus(
  context: ServerContext,
  ownerId: string,
  tripId: string,
): Promise<ShareStatus> {
  const { database } = context;
  const trip = await requireOwnTrip(database, ownerId, tripId);
  const { plan, statistics, waypoints } = await readSharedTrip(database, trip);
  const profile = await database
    .selectFrom('profiles')
    .select('home')
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  const zones = await listTripZones(database, trip);
  const photos = await database
    .selectFrom('photos')
    .select(['status', 'lat', 'lon'])
    .where((query) => query.and({ tripId, deleted: false }))
    .execute();
  const countPhotos = (status: ModerationStatus): number =>
    omitHiddenItems(photos, zones).filter((photo) => photo.status === status).length;
  return {
    link: trip.shareToken ? toShareLink(context, trip.shareToken) : null,
    hasHome: Boolean(profile?.home),
    hidesStart: trip.hidesStart,
    hasPlan: plan !== null,
    trackDistanceM: statistics.distanceM,
    waypointCount: waypoints.length,
    photoCount: countPhotos('approved'),
    pendingPhotoCount: countPhotos('pending'),
  };
}
