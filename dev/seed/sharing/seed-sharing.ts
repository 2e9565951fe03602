import { randomUUID } from 'node:crypto';
import { toLatLon } from '@saltbush/core/geo/distance';
import { encodePoints } from '@saltbush/core/sync/point-codec';
import { toUntimedSample } from '@saltbush/core/trips/untimed-sample';
import { findOrCreateUser, findUserByEmail } from '@saltbush/server/auth/user-repository';
import type { StorageContext } from '@saltbush/server/context';
import { updateTripRow } from '@saltbush/server/sharing/repository';
import { pushChanges } from '@saltbush/server/sync/push';
import { DEMO_DRIVE } from '../map/demo-drive';

const EMAIL = 'sharing@sample.saltbush.test';
const HOME = { lat: -31.8886, lon: 138.4206, label: 'Hawker' };
const FORMER_HOME = { lat: -32.347, lon: 138.041 };

/** An account with two privacy zones, and a shared trip that starts in one of them. */
export async function seedSharing(context: StorageContext): Promise<void> {
  if (await findUserByEmail(context, EMAIL)) return;
  const { id: ownerId, createdAt } = await findOrCreateUser(context, EMAIL);
  const tripId = randomUUID();
  const newRecord = { updatedAt: createdAt, deleted: false, baseRevision: null };
  const profile = {
    displayName: 'Gibber Plains',
    homeTown: null,
    vehicle: null,
    home: HOME,
    fuelRangeKm: null,
  };
  const points = encodePoints(DEMO_DRIVE.positions.map(toLatLon).map(toUntimedSample));
  await pushChanges(context, ownerId, {
    profiles: [{ ...newRecord, ...profile, id: ownerId, formerHomes: [FORMER_HOME] }],
    trips: [
      {
        ...newRecord,
        id: tripId,
        name: DEMO_DRIVE.name,
        notes: 'A model-written sample trip.',
        state: 'completed',
      },
    ],
    trackPoints: [{ segmentId: randomUUID(), tripId, createdAt, firstSeq: 0, points }],
  });
  await updateTripRow(context.database, tripId, { shareToken: randomUUID() });
}
