import type { LatLon } from '@saltbush/core/api/common';
import { wordsResponseSchema } from '@saltbush/core/api/words';
import { formatDecimalCoordinates } from '@saltbush/core/format/units';
import type { SqlExecutor } from '../database/database';
import type { Runtime } from '../runtime/runtime';

const MAX_CACHED_ADDRESS_COUNT = 5_000;

/** Reads the address of `point` from the device, or else fetches and caches it. */
export async function lookUpWords({ api, database }: Runtime, point: LatLon): Promise<string> {
  const { lat, lon } = point;
  const coordinates = formatDecimalCoordinates(point);
  const cached = await database.selectRow<{ threeWords: string }>(
    'SELECT threeWords FROM wordAddresses WHERE coordinates = ?',
    [coordinates],
  );
  if (cached) return cached.threeWords;

  const { threeWords } = await api.requestJson('/geo/words', wordsResponseSchema, { query: { lat, lon } });
  await database.runTransaction(async (transaction) => {
    await transaction.runStatement('INSERT OR REPLACE INTO wordAddresses VALUES (?, ?, ?, ?)', [
      coordinates,
      lat,
      lon,
      threeWords,
    ]);
    await transaction.runStatement(
      'DELETE FROM wordAddresses WHERE rowid <= (SELECT max(rowid) FROM wordAddresses) - ?',
      [MAX_CACHED_ADDRESS_COUNT],
    );
  });
  return threeWords;
}

export function findCachedPoint(executor: SqlExecutor, threeWords: string): Promise<LatLon | null> {
  return executor.selectRow('SELECT lat, lon FROM wordAddresses WHERE threeWords = ?', [threeWords]);
}
