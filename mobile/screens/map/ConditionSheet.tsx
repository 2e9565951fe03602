import type { RoadCondition } from '@saltbush/core/api/conditions';
import { hasEnded } from '@saltbush/core/conditions/condition-rules';
import { measureDistanceM } from '@saltbush/core/geo/distance';
import { type ReactElement, useEffect } from 'react';
import { ConditionList } from '../../components/conditions/ConditionList';
import { Sheet } from '../../components/ui/Sheet';
import { useConditions } from '../../lib/conditions/queries';
import { useDistanceLabel } from '../../lib/pois/use-distance-label';
import { useRuntime } from '../../lib/runtime/context';

/** Markers this close together hide one another, so they share a sheet. */
const SHARED_MARKER_RADIUS_M = 100;

export function ConditionSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement | null {
  const nowMs = useRuntime().services.getTimeMs();
  const conditions = useConditions();
  const selected = conditions?.find((condition) => condition.id === id);
  const distanceLabel = useDistanceLabel(selected);
  const isRemoved = conditions !== undefined && !selected;
  useEffect(() => {
    if (isRemoved) onClose();
  }, [isRemoved, onClose]);
  if (!selected) return null;
  const isBeside = (condition: RoadCondition): boolean =>
    condition.id !== id &&
    measureDistanceM(condition, selected) < SHARED_MARKER_RADIUS_M &&
    !hasEnded(condition, nowMs);
  return (
    <Sheet
      title={selected.roadName ?? 'Road condition'}
      subtitle={distanceLabel ?? undefined}
      halfFraction={0.56}
      onClose={onClose}
    >
      <ConditionList
        selectConditions={(candidates) => [
          ...candidates.filter((condition) => condition.id === id),
          ...candidates.filter(isBeside),
        ]}
      />
    </Sheet>
  );
}
