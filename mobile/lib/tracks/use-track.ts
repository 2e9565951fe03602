import { type Track, trackSchema } from '@saltbush/core/api/tracks';
import { OVERLAY_COLORS } from '@saltbush/core/map-style/marker-colors';
import type { MapOverlay, OverlayLayer } from '@saltbush/core/map-style/types';
import { decodeTrackLines } from '@saltbush/core/tracks/track-geometry';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLocalQuery } from '../database/use-local-query';
import { useRuntime } from '../runtime/context';
import { findOfflineTrack } from './offline-store';

interface TrackQuery {
  data: Track | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** The downloaded copy of a track, or else the server's. A null `id` queries nothing. */
export function useTrack(id: string | null): TrackQuery {
  const { api } = useRuntime();
  const local = useLocalQuery({
    queryKey: ['track', id],
    tableNames: ['offlineTracks'],
    read: async (database) => (id === null ? null : findOfflineTrack(database, id)),
  });
  const remote = useQuery({
    queryKey: ['track', id],
    queryFn: ({ signal }) => api.requestJson(`/tracks/${id}`, trackSchema, { signal }),
    enabled: id !== null && !local.isPending && !local.data,
  });
  return { data: local.data ?? remote.data, error: remote.error, refetch: remote.refetch };
}

/** Highlights the whole length of the track `trackId`. */
export function useTrackHighlight(overlayId: string, trackId: string | null): MapOverlay {
  const track = useTrack(trackId).data;
  const layers = useMemo(
    (): OverlayLayer[] => [
      {
        id: overlayId,
        type: 'line',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': OVERLAY_COLORS.selection, 'line-width': 12, 'line-opacity': 0.45 },
      },
    ],
    [overlayId],
  );
  return useMemo(() => {
    const geometry = track && { type: 'MultiLineString' as const, coordinates: decodeTrackLines(track) };
    const features = geometry
      ? [{ type: 'Feature' as const, properties: { name: track.name }, geometry }]
      : [];
    return { id: overlayId, layers, data: { type: 'FeatureCollection', features } };
  }, [overlayId, layers, track]);
}
