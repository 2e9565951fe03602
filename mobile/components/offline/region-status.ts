import { formatDate } from '@saltbush/core/format/dates';
import type { OfflineRegion } from '@saltbush/core/offline/region';
import type { Tone } from '../../lib/theme/colors';
import type { IconName } from '../ui/Icon';

interface RegionStatus {
  label: string;
  tone: Tone;
  icon: IconName;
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
        icon: 'checkmark-circle-outline',
      };
    case 'outdated':
      return { label: 'Update available', tone: 'warning', icon: 'refresh-outline' };
    case 'failed':
      return {
        label: downloadedAt ? 'Update failed · your map still works' : 'Download failed',
        tone: 'error',
        icon: 'alert-circle-outline',
      };
    default: {
      const percentage = `${Math.min(99, Math.floor(progress * 100))}%`;
      if (!isOnline || errorMessage)
        return {
          label: `Waiting for a connection · ${percentage}`,
          tone: 'warning',
          icon: 'cloud-offline-outline',
        };
      if (state === 'queued') return { label: 'Queued', tone: 'neutral', icon: 'time-outline' };
      return {
        label: `${downloadedAt ? 'Updating' : 'Downloading'} · ${percentage}`,
        tone: 'accent',
        icon: 'cloud-download-outline',
      };
    }
  }
}
