import { formatDate } from '@saltbush/core/format/dates';
import { TERRAIN_TILESET_IDS } from '@saltbush/core/map-style/tilesets';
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

/** Null when the server still has everything that the region holds. */
export function describeRetainedContent({ retainedTilesetIds }: OfflineRegion): string | null {
  const names = retainedTilesetIds.map((id) => {
    if (TERRAIN_TILESET_IDS.some((terrainId) => terrainId === id)) return 'terrain';
    return id === 'imagery' ? 'imagery' : 'map';
  });
  if (names.length === 0) return null;
  const subject = names.includes('map') ? 'map' : [...new Set(names)].join(' and ');
  return `The server no longer has all of this area’s ${subject}. Your earlier download is kept.`;
}
