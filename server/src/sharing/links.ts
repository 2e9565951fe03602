import { randomBytes } from 'node:crypto';
import {
  formatShareUrl,
  type ShareLink,
  type ShareRequest,
  type ShareStatus,
} from '@saltbush/core/api/sharing';
import { omitHiddenItems } from '@saltbush/core/sharing/privacy-zones';
import { requireOwnedTrip } from '@saltbush/core/sync/conflict-copies';
import { commitRecord } from '@saltbush/core/sync/store';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import { withSyncStore } from '../sync-storage/sync-store';
import { loadShareableTrip } from './read-shared-trip';
import {
  findHome,
  findOwnTrip,
  listTripPhotos,
  setIncludedPhotos,
  type TripRow,
  updateTripRow,
} from './repository';

const TOKEN_BYTES = 16;

async function requireOwnTrip(database: Database, ownerId: string, tripId: string): Promise<TripRow> {
  const trip = await findOwnTrip(database, ownerId, tripId);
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
  includedPhotoIds?: string[],
): Promise<Pick<TripRow, 'shareToken'>> {
  return database.transaction().execute((transaction) =>
    withSyncStore(transaction, ownerId, getTime(), async (store) => {
      const trip = await requireOwnTrip(transaction, ownerId, tripId);
      if (includedPhotoIds) await setIncludedPhotos(transaction, tripId, includedPhotoIds);
      await updateTripRow(transaction, tripId, computeChanges(trip));
      return commitRecord(store, 'trips', await requireOwnedTrip(store, trip.id));
    }),
  );
}

/** A trip that is already shared keeps its link. */
export async function shareTrip(
  context: ServerContext,
  ownerId: string,
  tripId: string,
  { hideStart, includedPhotoIds, showDates, showLastPosition, emergencyDetails }: ShareRequest,
): Promise<ShareLink> {
  const newToken = randomBytes(TOKEN_BYTES).toString('hex');
  const { shareToken } = await updateSharing(
    context,
    ownerId,
    tripId,
    (trip) => ({
      shareToken: trip.shareToken ?? newToken,
      // Kysely leaves a column unchanged when its value is undefined.
      hidesStart: hideStart,
      showsDates: showDates,
      showsLastPosition: showLastPosition,
      emergencyDetails,
    }),
    includedPhotoIds,
  );
  return toShareLink(context, shareToken ?? newToken);
}

export async function revokeShare(context: ServerContext, ownerId: string, tripId: string): Promise<void> {
  await updateSharing(context, ownerId, tripId, () => ({ shareToken: null }));
}

/** `hideStart` previews that choice without storing it. */
export async function readShareStatus(
  context: ServerContext,
  ownerId: string,
  tripId: string,
  hideStart?: boolean,
): Promise<ShareStatus> {
  const { database } = context;
  const trip = await requireOwnTrip(database, ownerId, tripId);
  const hidesStart = hideStart ?? trip.hidesStart;
  const { zones, redactTrip } = await loadShareableTrip(database, { ...trip, hidesStart });
  const { plan, statistics, lines, waypoints, photos: approvedPhotos } = redactTrip(zones);
  const photos = await listTripPhotos(database, tripId);
  return {
    link: trip.shareToken ? toShareLink(context, trip.shareToken) : null,
    hasHome: (await findHome(database, ownerId)) !== null,
    hidesStart,
    showsDates: trip.showsDates,
    showsLastPosition: trip.showsLastPosition,
    emergencyDetails: trip.emergencyDetails,
    hasPlan: plan !== null,
    trackDistanceM: statistics.distanceM,
    lineCount: lines.length,
    waypointCount: waypoints.length,
    photoCount: approvedPhotos.length,
    pendingPhotoCount: omitHiddenItems(photos, zones).filter(({ status }) => status === 'pending').length,
    unlocatedPhotos: photos.filter(({ lat, status }) => lat === null && status !== 'rejected'),
    zones,
  };
}
