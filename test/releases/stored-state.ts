import { reportOutbox } from '@saltbush/mobile/lib/conditions/reports';
import { listRegions } from '@saltbush/mobile/lib/offline/region-repository';
import { readActiveRecording } from '@saltbush/mobile/lib/recording/repository';
import { reviewOutbox } from '@saltbush/mobile/lib/reviews/outbox';

/** Reads a device and its account through the current repositories and API. */
export async function readStoredState(device) {
  const getJson = (path) => device.runtime.api.requestRaw(path, (response) => response.json());
  // Loading a dump is a restore, which adds a skipped range.
  const { skippedRanges, ...records } = await getJson('/sync/pull');
  return {
    device: {
      trips: await device.readTrips(),
      profile: await device.readProfile(),
      regions: await listRegions(device.database),
      activeRecording: await readActiveRecording(device.database),
      queuedReports: await reportOutbox.listItems(device.database),
      queuedReviews: await reviewOutbox.listItems(device.database),
    },
    server: {
      records,
      reviews: (await getJson('/account/reviews')).items,
      entitlementIds: (await getJson('/entitlements')).items.map(({ id }) => id),
    },
  };
}
