import { type Track, trackSchema } from '@saltbush/core/api/tracks';
import { interpolateByZoom } from '@saltbush/core/map-style/expressions';
import { OVERLAY_COLORS } from '@saltbush/core/map-style/marker-colors';
import type { MapOverlay, OverlayLayer } from '@saltbush/core/map-style/types';
import { decodeTrackLines } from '@saltbush/core/tracks/track-geometry';
import {
  skipToken,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Feature } from 'geojson';
import { useMemo } from 'react';
import { useRuntime } from '../runtime/context';
import type { Runtime } from '../runtime/runtime';
import { findOfflineTrack } from './repository';

function createTrackQuery({ api, database }: Runtime, id: string | null): UseQueryOptions<Track> {
  return {
    queryKey: ['track', id],
    queryFn: id
      ? async ({ signal }) =>
          (await findOfflineTrack(database, id)) ?? api.requestJson(`/tracks/${id}`, trackSchema, { signal })
      : skipToken,
    staleTime: 0,
  };
}

/** The downloaded copy of a track, or else the server's. A null `id` queries nothing. */
export function useTrack(id: string | null): UseQueryResult<Track> {
  return useQuery(createTrackQuery(useRuntime(), id));
}

function collectTracks(results: UseQueryResult<Track>[]): Track[] {
  return results.flatMap(({ data }) => data ?? []);
}

function toFeature(track: Track): Feature {
  return {
    type: 'Feature',
    properties: { name: track.name },
    geometry: { type: 'MultiLineString', coordinates: decodeTrackLines(track) },
  };
}

function createHighlightLayer(id: string, color: string, casingWidth: number): OverlayLayer {
  return {
    id,
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': interpolateByZoom({ 7: 2.5 + casingWidth, 14: 5 + casingWidth, 17: 9 + casingWidth }),
    },
  };
}

/** Highlights the whole length of each track in `trackIds`. */
export function useTrackHighlight(overlayId: string, trackIds: readonly string[]): MapOverlay {
  const runtime = useRuntime();
  const tracks = useQueries({
    queries: trackIds.map((id) => createTrackQuery(runtime, id)),
    combine: collectTracks,
  });
  const layers = useMemo(
    (): OverlayLayer[] => [
      createHighlightLayer(`${overlayId}-casing`, OVERLAY_COLORS.label, 3),
      createHighlightLayer(overlayId, OVERLAY_COLORS.highlight, 0),
    ],
    [overlayId],
  );
  return useMemo(
    () => ({ id: overlayId, layers, data: { type: 'FeatureCollection', features: tracks.map(toFeature) } }),
    [overlayId, layers, tracks],
  );
}
