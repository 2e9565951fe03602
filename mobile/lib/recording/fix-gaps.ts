import { z } from 'zod';
import type { SqlExecutor } from '../database/database';
import { type Setting, updateSetting, writeSetting } from '../settings/settings';

const recordingGapSchema = z.object({ startTimeMs: z.number(), longestGapS: z.number() });
export type RecordingGap = z.infer<typeof recordingGapSchema>;

/** The latest recording's longest time without a usable fix. In a stored track it is indistinguishable from a pause. */
export const RECORDING_GAP_SETTING: Setting<RecordingGap | null> = {
  key: 'recordingGap',
  scope: 'device',
  schema: recordingGapSchema.nullable(),
  defaultValue: null,
};

/** Neither method rejects, because a diagnostic must not stop a recording. */
export interface GapTracker {
  resetGap: (startTimeMs: number) => Promise<void>;
  /** `timesMs` can be in any order; those before `previousTimeMs` are ignored. */
  trackFixTimes: (previousTimeMs: number, timesMs: readonly number[]) => Promise<void>;
}

export function createGapTracker(executor: SqlExecutor): GapTracker {
  let savedGapS = 0;
  return {
    async resetGap(startTimeMs) {
      savedGapS = 0;
      await writeSetting(executor, RECORDING_GAP_SETTING, { startTimeMs, longestGapS: 0 }).catch(
        console.warn,
      );
    },
    async trackFixTimes(previousTimeMs, timesMs) {
      const gapS = timesMs
        .filter((timeMs) => timeMs > previousTimeMs)
        .sort((first, second) => first - second)
        .map((timeMs, index, sorted) => Math.round((timeMs - (sorted[index - 1] ?? previousTimeMs)) / 1000))
        .reduce((longestS, intervalS) => Math.max(longestS, intervalS), 0);
      if (gapS <= savedGapS) return;
      savedGapS = gapS;
      await updateSetting(
        executor,
        RECORDING_GAP_SETTING,
        (gap) => gap && { ...gap, longestGapS: Math.max(gap.longestGapS, gapS) },
      ).catch(console.warn);
    },
  };
}
