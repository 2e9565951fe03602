import { type MapMetadata, mapMetadataSchema } from '@saltbush/core/api/map-data';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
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

/** Undefined until the server answers, and null when it has no map. Does not open the device database. */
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
  /** The server's latest answer, or the last one stored on this device. */
  metadata: MapMetadata | null;
  isServerEmpty: boolean;
  /** Depends on the device database alone, never on a request. */
  isLoaded: boolean;
}

export function useMapMetadata(): MapMetadataState {
  const serverMetadata = useServerMapMetadata();
  const { value: storedMetadata, isLoaded, updateValue } = useSetting(METADATA_SETTING);
  const storedVersion = storedMetadata?.version;
  useEffect(() => {
    if (isLoaded && serverMetadata && serverMetadata.version !== storedVersion)
      updateValue(() => serverMetadata);
  }, [isLoaded, serverMetadata, storedVersion, updateValue]);
  return { metadata: serverMetadata ?? storedMetadata, isServerEmpty: serverMetadata === null, isLoaded };
}
