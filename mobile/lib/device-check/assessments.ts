import { LIMITS } from '@saltbush/core/api/limits';
import { formatDate } from '@saltbush/core/format/dates';
import { formatBytes, formatDistance, formatDuration } from '@saltbush/core/format/units';
import { MAX_ACCURACY_M } from '@saltbush/core/recording/sampler';
import { isPermissionGranted, type LocationState } from '../location/location-tracker';
import type { RecordingGap } from '../recording/fix-gaps';
import type { LocationAccess } from '../services/location-provider';

const MAX_ACCEPTABLE_ACCURACY_M = 20;
/** Sufficient for several weeks of photos and a map update. */
const RECOMMENDED_FREE_BYTES = 1_000_000_000;
const MAX_ACCEPTABLE_GAP_S = 60;

export interface Assessment {
  status: 'checking' | 'passed' | 'untested' | 'warning' | 'failed';
  finding: string;
  advice?: string;
  fixAction?: 'requestLocation' | 'openSettings' | 'openOfflineMaps';
}

const CHECKING: Assessment = { status: 'checking', finding: 'Checking…' };
const NEEDS_LOCATION: Assessment = { status: 'untested', finding: 'Allow location first.' };

export function assessStorage(isWorking: boolean | undefined): Assessment {
  if (isWorking === undefined) return CHECKING;
  if (isWorking) return { status: 'passed', finding: 'A test tile was saved and read back.' };
  return {
    status: 'failed',
    finding: 'A test tile couldn’t be saved and read back.',
    advice: 'Free some space and restart the device. Until this passes, downloads won’t work.',
  };
}

interface OfflineMapState {
  hasDownloads: boolean;
  isDrawn: boolean | undefined;
  unfinishedNames: string[];
}

export function assessOfflineMap({ hasDownloads, isDrawn, unfinishedNames }: OfflineMapState): Assessment {
  const fixAction = 'openOfflineMaps';
  if (hasDownloads && isDrawn === undefined) return CHECKING;
  if (hasDownloads && !isDrawn) {
    const advice =
      'Delete your downloads, get them again, and check again. Don’t rely on them until this passes.';
    return { status: 'failed', finding: 'A downloaded tile didn’t draw.', advice, fixAction };
  }
  const drawnFinding = hasDownloads ? 'This map was drawn from your downloads.' : '';
  if (unfinishedNames.length > 0) {
    const finding = `${drawnFinding} Not fully downloaded: ${unfinishedNames.join(', ')}.`.trim();
    return { status: 'warning', finding, advice: 'Finish downloading while you have signal.', fixAction };
  }
  if (hasDownloads) return { status: 'passed', finding: drawnFinding };
  const advice = 'Download where you’re going, or the map will be blank without signal.';
  return { status: 'warning', finding: 'Nothing is downloaded.', advice, fixAction };
}

export function assessFreeSpace(freeBytes: number | undefined): Assessment {
  if (freeBytes === undefined) return CHECKING;
  const finding = `${formatBytes(freeBytes)} free.`;
  if (freeBytes >= RECOMMENDED_FREE_BYTES) return { status: 'passed', finding };
  return {
    status: freeBytes < LIMITS.storageReserveBytes ? 'failed' : 'warning',
    finding,
    advice: `Keep ${formatBytes(RECOMMENDED_FREE_BYTES)} free for tracks and photos. Delete videos or maps you don’t need.`,
    fixAction: 'openOfflineMaps',
  };
}

export function assessLocationAccess(access: LocationAccess | null): Assessment {
  if (!access) return CHECKING;
  const failure = { status: 'failed', fixAction: 'requestLocation' } as const;
  if (!access.isServiceEnabled)
    return { ...failure, finding: 'Switched off on this device.', advice: 'Turn on location services.' };
  if (!isPermissionGranted(access))
    return { ...failure, finding: 'Not allowed.', advice: 'Allow it to see where you are and to record.' };
  if (!access.isPrecise)
    return { ...failure, finding: 'Approximate only.', advice: 'Recording needs precise location.' };
  return { status: 'passed', finding: 'Precise location is allowed.' };
}

export function assessBackgroundAccess(access: LocationAccess | null): Assessment {
  if (!access) return CHECKING;
  if (!isPermissionGranted(access)) return NEEDS_LOCATION;
  const warning = { status: 'warning', fixAction: 'openSettings' } as const;
  if (access.permission !== 'always')
    return {
      ...warning,
      finding: 'Recording stops when the app is hidden.',
      advice: 'Allow location “Always”.',
    };
  if (access.isNotificationBlocked)
    return {
      ...warning,
      finding: 'Notifications are off.',
      advice: 'Allow them to see when a trip is recording.',
    };
  return { status: 'passed', finding: 'Allowed with the screen off.' };
}

export function assessGps({ access, fix, staleFixTimeMs, hasNoSignal }: LocationState): Assessment {
  if (access && !(isPermissionGranted(access) && access.isServiceEnabled)) return NEEDS_LOCATION;
  const advice =
    'Try outside with a clear view of the sky. A tablet without its own GPS needs an external receiver.';
  if (hasNoSignal) return { status: 'failed', finding: 'No GPS signal.', advice };
  if (!fix || staleFixTimeMs !== null) return { status: 'checking', finding: 'Waiting for a position…' };
  const finding = `Accurate to ${formatDistance(fix.accuracyM)}.`;
  if (fix.accuracyM <= MAX_ACCEPTABLE_ACCURACY_M) return { status: 'passed', finding };
  if (fix.accuracyM <= MAX_ACCURACY_M) return { status: 'warning', finding, advice };
  return { status: 'failed', finding: `${finding} That’s too rough to record.`, advice };
}

export function assessRecordingGap(gap: RecordingGap | null, canRunInBackground: boolean): Assessment {
  if (!gap?.longestGapS) {
    const advice = `Record a short drive${canRunInBackground ? ' with the screen locked' : ''}, then check again.`;
    return { status: 'untested', finding: 'No recording to check yet.', advice };
  }
  const { longestGapS, startTimeMs } = gap;
  const isAcceptable = longestGapS <= MAX_ACCEPTABLE_GAP_S;
  const duration = isAcceptable ? `${longestGapS} s` : formatDuration(longestGapS);
  const finding = `Longest gap ${duration}, in the recording started ${formatDate(startTimeMs)}.`;
  if (isAcceptable) return { status: 'passed', finding };
  const advice = canRunInBackground
    ? 'Unless you were under cover, the device stopped Saltbush. Turn off battery saving for it, and don’t swipe it away.'
    : 'A browser records only while this tab is in view. Use the phone app for long trips.';
  return { status: 'warning', finding, advice, fixAction: 'openSettings' };
}
