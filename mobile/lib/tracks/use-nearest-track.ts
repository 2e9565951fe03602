import type { LatLon } from '@saltbush/core/api/common';
import { NEARBY_TRACKS_RADIUS_M, type Track, trackPageSchema } from '@saltbush/core/api/tracks';
import { createBboxAround } from '@saltbush/core/geo/bbox';
import { findNearestTrack } from '@saltbush/core/tracks/track-geometry';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRuntime } from '../runtime/context';
import { listOfflineTracks } from './repository';

/** Candidates are looked up once per square of this size, about 500 m, however often the position changes. */
const LOOKUP_GRID_DEG = 0.005;

function snapToGrid(degrees: number): number {
  return Number((Math.round(degrees / LOOKUP_GRID_DEG) * LOOKUP_GRID_DEG).toFixed(3));
}

/** The roads and tracks around `point`, from downloaded data or else the server. */
export function useNearbyTracks(point: LatLon | null): Track[] | undefined {
  const { api, database } = useRuntime();
  const center = { lat: snapToGrid(point?.lat ?? 0), lon: snapToGrid(point?.lon ?? 0) };
  return useQuery({
    queryKey: ['nearbyTracks', center],
    async queryFn({ signal }) {
      const tracks = await listOfflineTracks(database, createBboxAround(center, NEARBY_TRACKS_RADIUS_M));
      if (tracks.length > 0) return tracks;
      return (await api.requestJson('/tracks', trackPageSchema, { query: center, signal })).items;
    },
    enabled: point !== null,
    placeholderData: keepPreviousData,
  }).data;
}

/** The road or track at `point`. Null when none is known there. */
export function useNearestTrack(point: LatLon | null): Track | null {
  const candidates = useNearbyTracks(point);
  const { lat, lon } = point ?? {};
  return useMemo(
    () =>
      candidates && lat !== undefined && lon !== undefined
        ? findNearestTrack(candidates, { lat, lon })
        : null,
    [candidates, lat, lon],
  );
}
