import type { Position } from '@saltbush/core/api/common';
import { formatCount, formatDistance } from '@saltbush/core/format/units';
import { getPlanDistanceM } from '@saltbush/core/routing/plan';
import { describeLegs, formatDrivingTime } from '@saltbush/core/routing/plan-text';
import { truncateText } from '@saltbush/core/trips/names';
import type { ReactElement, Ref } from 'react';
import { RouteOptions } from '../../components/routing/RouteOptions';
import { StopEditor } from '../../components/routing/StopEditor';
import { Badge } from '../../components/ui/Badge';
import { Column } from '../../components/ui/Layout';
import { Sheet, type SheetHandle } from '../../components/ui/Sheet';
import { NetworkError } from '../../lib/api/errors';
import type { Planner } from '../../lib/routing/use-planner';
import { useWarningSummary } from '../../lib/routing/use-warning-summary';
import { PlannerFooter } from './PlannerFooter';
import { PlannerMenu } from './PlannerMenu';
import { PlannerResult } from './PlannerResult';

const HALF_FRACTION = 0.68;
const TRIP_NAME_LENGTH = 22;

interface Props {
  ref: Ref<SheetHandle>;
  planner: Planner;
  onChooseStop: (stopIndex: number) => void;
  onFocus: (positions: Position[]) => void;
}

function describeStatus({ plan, isLoading, trip, isSaved }: Planner): string {
  if (isLoading) return 'Finding a route…';
  if (trip) return `${isSaved ? 'Saved to' : 'Editing'} ${truncateText(trip.name, TRIP_NAME_LENGTH)}`;
  if (!plan) return 'Search for a place, or long-press the map.';
  const distance = formatDistance(getPlanDistanceM(plan));
  return plan.route
    ? `${distance} · ${formatDrivingTime(plan.route.durationS)}`
    : `${distance} in straight lines`;
}

/** Stays in view while the warnings themselves are scrolled out of it. */
function WarningBadge({ planner: { plan, isLoading, error } }: { planner: Planner }): ReactElement | null {
  const { warningCount, isShortOfFuel } = useWarningSummary(plan);
  if (error && !(error instanceof NetworkError))
    return <Badge tone="error" icon="alert-circle-outline" label="No route" />;
  return warningCount > 0 && !isLoading ? (
    <Badge
      tone={isShortOfFuel ? 'error' : 'warning'}
      icon="warning-outline"
      label={formatCount(warningCount, 'warning')}
    />
  ) : null;
}

export function PlannerSheet({ ref, planner, onChooseStop, onFocus }: Props): ReactElement {
  const { options, plan, isLoading, updateOptions } = planner;
  return (
    <Sheet
      ref={ref}
      title="Route Planner"
      subtitle={describeStatus(planner)}
      halfFraction={HALF_FRACTION}
      actions={
        <>
          <WarningBadge planner={planner} />
          <PlannerMenu planner={planner} />
        </>
      }
      footer={(plan || isLoading) && <PlannerFooter planner={planner} />}
    >
      <Column gap="sm">
        <StopEditor
          stops={options.stops}
          legDescriptions={isLoading ? options.stops.map(() => 'Routing…') : plan ? describeLegs(plan) : []}
          onChoose={onChooseStop}
          onChange={(computeStops) => updateOptions(({ stops }) => ({ stops: computeStops(stops) }))}
        />
        <RouteOptions options={options} onChange={updateOptions} />
      </Column>
      <PlannerResult planner={planner} onFocus={onFocus} />
    </Sheet>
  );
}
