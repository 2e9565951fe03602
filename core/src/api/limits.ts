/** Input limits that the app and the server both enforce. Sizes are decimal: 1 MB is 1,000,000 bytes. */
export const LIMITS = {
  routeStopCount: 300,
  routeDistanceM: 25_000_000,
  nameLength: 80,
  tripNotesLength: 100_000,
  tripPointCount: 2_000_000,
  reviewTextLength: 2_000,
  jsonRequestBytes: 5_000_000,
  photoBytes: 25_000_000,
  photoPixels: 100_000_000,
  tripFileBytes: 50_000_000,
  importedSegmentCount: 10_000,
  importedWaypointCount: 20_000,
  searchTextLength: 200,
  regionBytes: 2_000_000_000,
  storageReserveBytes: 200_000_000,
} as const;
