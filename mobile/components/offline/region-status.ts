import { formatDate } from '@saltbush/core/format/dates';
import type { OfflineRegion } from '@saltbush/core/offline/region';
import type { Tone } from '../../lib/theme/colors';

interface RegionStatus {
  label: string;
  tone: Tone;
}

export function getRegionStatus(
  { state, progress, downloadedAt, errorMessage }: OfflineRegion,
  isOnline: boolean,
): RegionStatus {
  switch (state) {
    case 'ready':
      return {
        label: `Ready · ${formatDate(downloadedAt ?? 0)}`,
        tone: 'success',
      };
    case 'outdated':
      return { label: 'Update available', tone: 'warning' };
    case 'failed':
      return {
        label: downloadedAt ? 'Update failed · your map still works' : 'Download failed',
        tone: 'error',
      };
    default: {
      const percentage = `${Math.min(99, Math.floor(progress * 100))}%`;
      if (!isOnline)
        return {
          label: `Waiting for a connection · ${percentage}`,
          tone: 'warning',
        };
      if (errorMessage) return { label: `Interrupted, trying again · ${percentage}`, tone: 'warning' };
      if (state === 'queued') return { label: 'Queued', tone: 'neutral' };
      return {
        label: `${downloadedAt ? 'Updating' : 'Downloading'} · ${percentage}`,
        tone: 'accent',
      };
    }
  }
}
