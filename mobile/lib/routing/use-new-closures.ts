import type { MappedCondition } from '@saltbush/core/api/conditions';
import type { Plan } from '@saltbush/core/routing/plan';
import { useMemo } from 'react';
import { useConditions } from '../conditions/use-conditions';

/** The tracks of `plan` that are reported closed, other than those it knowingly goes through. */
export function useNewClosures({ route }: Pick<Plan, 'route'>): MappedCondition[] {
  const trackIds = useMemo(() => {
    const ids = new Set(route?.segments.flatMap((segment) => segment.trackId ?? []));
    for (const { code, trackId } of route?.warnings ?? [])
      if (code === 'closure_ignored' && trackId) ids.delete(trackId);
    return [...ids];
  }, [route]);
  return useConditions({ trackIds })?.filter(({ condition }) => condition === 'closed') ?? [];
}
