import type { LatLon } from '@saltbush/core/api/common';
import { formatDecimalCoordinates } from '@saltbush/core/format/units';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import { useConnectivity } from '../runtime/use-connectivity';
import { findPlaceName } from './find-place-name';

/** Null while it is looked up, and the coordinates when no place is known. */
export function usePlaceName(point: LatLon, { usesDevice = true } = {}): string | null {
  const runtime = useRuntime();
  const { isOnline } = useConnectivity();
  const { data, isPending } = useQuery({
    queryKey: ['placeName', point.lat.toFixed(3), point.lon.toFixed(3), isOnline],
    queryFn: () => findPlaceName(runtime, point, { usesDevice }),
    staleTime: Infinity,
  });
  return isPending ? null : (data ?? formatDecimalCoordinates(point));
}
