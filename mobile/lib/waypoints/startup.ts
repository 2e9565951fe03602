import { ApiError } from '../api/errors';
import { startOnlineTask } from '../runtime/online-task';
import type { Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { lookUpWords } from '../words/word-cache';
import { listWaypointsWithoutWords, saveWaypointWords } from './repository';

// An imported file can contain thousands of waypoints. Throttling the look-ups reserves the API's rate limit for
// other requests.
const LOOKUPS_PER_INTERVAL = 30;
const INTERVAL_MS = 60_000;

/** Gives waypoints saved offline or imported their three-word addresses. */
export function startWaypointWordLookup(runtime: Runtime): Unsubscribe {
  const { database, services } = runtime;
  const outsideCoverageIds: string[] = [];
  let interval = { startMs: -Infinity, lookupCount: 0 };

  async function fillMissingWords(): Promise<void> {
    const nowMs = services.getTimeMs();
    if (Math.abs(nowMs - interval.startMs) >= INTERVAL_MS) interval = { startMs: nowMs, lookupCount: 0 };
    const maxCount = LOOKUPS_PER_INTERVAL - interval.lookupCount;
    const wordsById = new Map<string, string>();
    try {
      for (const waypoint of await listWaypointsWithoutWords(database, outsideCoverageIds, maxCount)) {
        try {
          wordsById.set(waypoint.id, await lookUpWords(runtime, waypoint));
        } catch (error) {
          if (!(error instanceof ApiError && error.code === 'outside_australia')) throw error;
          outsideCoverageIds.push(waypoint.id);
        }
        interval.lookupCount++;
      }
    } finally {
      // One commit, because each redraws every waypoint and starts a sync pass.
      if (wordsById.size > 0)
        await database.runTransaction(async (transaction) => {
          for (const [id, words] of wordsById) await saveWaypointWords(transaction, id, words);
        });
    }
  }

  return startOnlineTask(runtime, {
    run: fillMissingWords,
    requiresSession: false,
    tableNames: ['waypoints'],
    intervalMs: INTERVAL_MS,
  });
}
