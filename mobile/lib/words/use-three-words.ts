import type { LatLon } from '@saltbush/core/api/common';
import { formatDecimalCoordinates } from '@saltbush/core/format/units';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import { lookUpWords } from './word-cache';

export interface ThreeWordsState {
  /** Null while loading, offline without a cached address, and on failure. */
  threeWords: string | null;
  isLoading: boolean;
}

/** The address of `point`. `knownWords` skips the look-up. */
export function useThreeWords(point: LatLon, knownWords: string | null = null): ThreeWordsState {
  const runtime = useRuntime();
  const { data, isLoading } = useQuery({
    queryKey: ['words', formatDecimalCoordinates(point)],
    queryFn: () => lookUpWords(runtime, point),
    enabled: knownWords === null,
    staleTime: Infinity,
  });
  return { threeWords: knownWords ?? data ?? null, isLoading };
}
