import { type MapMetadata, mapMetadataSchema } from '@saltbush/core/api/map-data';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { ApiError } from '../api/errors';
import { useRuntime } from '../runtime/context';
import type { Setting } from '../settings/settings';
import { useSetting } from '../settings/use-setting';

const REFRESH_INTERVAL_MS = 600_000;
const RETRY_INTERVAL_MS = 10_000;

const METADATA_SETTING: Setting<MapMetadata | null> = {
  key: 'mapMetadata',
  scope: 'device',
  schema: mapMetadataSchema.nullable().catch(null),
  defaultValue: null,
};

/** Undefined until the server responds, and null when it has no map. Does not open the device database. */
export function useServerMapMetadata(): MapMetadata | null | undefined {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['mapMetadata'],
    queryFn: ({ signal }) =>
      api.requestJson('/map/metadata', mapMetadataSchema, { signal }).catch((error: unknown) => {
        if (error instanceof ApiError && error.code === 'no_map_data') return null;
        throw error;
      }),
    refetchInterval: ({ state }) => (state.data ? REFRESH_INTERVAL_MS : RETRY_INTERVAL_MS),
  }).data;
}

interface MapMetadataState {
  /**
   * The server's latest response, or the last one stored on this device. `imagery` is kept after the server drops its
   * archive, because it also describes downloaded tiles.
   */
  metadata: MapMetadata | null;
  /** False once the server has reported that it has no imagery. */
  isImageryServed: boolean;
  isServerEmpty: boolean;
  /** Depends on the device database alone, never on a request. */
  isLoaded: boolean;
}

export function useMapMetadata(): MapMetadataState {
  const serverMetadata = useServerMapMetadata();
  const { value: storedMetadata, isLoaded, updateValue } = useSetting(METADATA_SETTING);
  const metadata = useMemo(
    () =>
      serverMetadata
        ? { ...serverMetadata, imagery: serverMetadata.imagery ?? storedMetadata?.imagery ?? null }
        : storedMetadata,
    [serverMetadata, storedMetadata],
  );
  const isUnsaved = isLoaded && metadata?.version !== storedMetadata?.version;
  useEffect(() => {
    if (isUnsaved) updateValue(() => metadata);
  }, [isUnsaved, metadata, updateValue]);
  return {
    metadata,
    isImageryServed: Boolean((serverMetadata === undefined ? storedMetadata : serverMetadata)?.imagery),
    isServerEmpty: serverMetadata === null,
    isLoaded,
  };
}
