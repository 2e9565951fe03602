import type { Position } from '@saltbush/core/api/common';
import { formatCount, formatDistance, formatDuration } from '@saltbush/core/format/units';
import { getPlanDistanceM } from '@saltbush/core/routing/plan';
import { hasNights, listPlanDays, resolveDepartureDate } from '@saltbush/core/routing/plan-days';
import { describeLegs } from '@saltbush/core/routing/plan-text';
import { sumDrivingTimeS } from '@saltbush/core/routing/segments';
import type { StopSlots } from '@saltbush/core/routing/stop-list';
import { truncateText } from '@saltbush/core/trips/names';
import { type ReactElement, type Ref, useState } from 'react';
import { OwnDayTimeline } from '../../components/routing/OwnDayTimeline';
import { RouteOptions } from '../../components/routing/RouteOptions';
import { StopEditor } from '../../components/routing/StopEditor';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Sheet, type SheetHandle } from '../../components/ui/Sheet';
import { NetworkError } from '../../lib/api/errors';
import type { Planner } from '../../lib/routing/use-planner';
import { useDailyDrivingHours, useToday } from '../../lib/routing/use-travel-preferences';
import { useWarningSummary } from '../../lib/routing/use-warning-summary';
import { CampPickerDialog, SplitDaysDialog } from './CampDialogs';
import { PlannerFooter } from './PlannerFooter';
import { PlannerMenu } from './PlannerMenu';
import { OUTDATED_STYLE, PlannerResult } from './PlannerResult';

const HALF_FRACTION = 0.68;
const TRIP_NAME_LENGTH = 22;
const LIST_MODES = [
  { value: 'stops', label: 'Stops' },
  { value: 'days', label: 'Days' },
] as const;

interface Props {
  ref: Ref<SheetHandle>;
  planner: Planner;
  onChooseStop: (stopIndex: number | null) => void;
  onFocus: (positions: Position[]) => void;
}

function describeStatus({ plan, isLoading, trip, isSaved }: Planner): string {
  if (isLoading) return 'Finding a route…';
  if (trip) return `${isSaved ? 'Saved to' : 'Editing'} ${truncateText(trip.name, TRIP_NAME_LENGTH)}`;
  if (!plan) return 'Search for a place, or long-press the map.';
  const distance = formatDistance(getPlanDistanceM(plan));
  if (hasNights(plan.stops)) return `${distance} · ${formatCount(listPlanDays(plan).length, 'day')}`;
  return plan.route
    ? `${distance} · ${formatDuration(sumDrivingTimeS(plan.route.legs))}`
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
  const [listMode, setListMode] = useState<(typeof LIST_MODES)[number]['value']>('stops');
  const [isSplitting, setIsSplitting] = useState(false);
  const [swappedIndex, setSwappedIndex] = useState<number | null>(null);
  const limitHours = useDailyDrivingHours();
  const departureDate = resolveDepartureDate(options, useToday());
  const hasDays = plan !== null && hasNights(options.stops);
  const hasLongDay = plan && listPlanDays(plan).some(({ durationS }) => durationS > limitHours * 3600);
  const showsDays = hasDays && listMode === 'days';
  const splitButton = hasLongDay && (
    <Button icon={{ material: 'tent' }} label="Split into days" onPress={() => setIsSplitting(true)} />
  );
  const updateStops = (computeStops: (stops: StopSlots) => StopSlots): void =>
    updateOptions(({ stops }) => ({ stops: computeStops(stops) }));

  return (
    <>
      <Sheet
        ref={ref}
        title="Route Planner"
        subtitle={describeStatus(planner)}
        halfFraction={HALF_FRACTION}
        actions={
          <>
            <WarningBadge planner={planner} />
            <PlannerMenu planner={planner} onSplit={() => setIsSplitting(true)} />
          </>
        }
        footer={(plan || isLoading) && <PlannerFooter planner={planner} />}
        aside={
          (plan || isLoading) && (
            <PlannerResult planner={planner} onFocus={onFocus}>
              {!showsDays && splitButton}
            </PlannerResult>
          )
        }
      >
        <Column gap="sm">
          {hasDays && (
            <SegmentedControl
              label="Show the plan by"
              options={LIST_MODES}
              value={listMode}
              onChange={setListMode}
            />
          )}
          {showsDays ? (
            <Column gap="sm" aria-busy={isLoading} style={isLoading && OUTDATED_STYLE}>
              {splitButton}
              <OwnDayTimeline
                plan={{ ...plan, departureDate }}
                onSelect={onFocus}
                onSwapCamp={setSwappedIndex}
              />
            </Column>
          ) : (
            <StopEditor
              stops={options.stops}
              planProfile={options.profile}
              legDescriptions={
                isLoading ? options.stops.map(() => 'Routing…') : plan ? describeLegs(plan) : []
              }
              onChoose={onChooseStop}
              onChange={updateStops}
            />
          )}
          <RouteOptions options={options} onChange={updateOptions} />
        </Column>
      </Sheet>
      {isSplitting && plan?.route && (
        <SplitDaysDialog
          plan={{ ...plan, route: plan.route }}
          onApply={(stops) => {
            updateStops(() => stops);
            setListMode('days');
          }}
          onClose={() => setIsSplitting(false)}
        />
      )}
      {swappedIndex !== null && plan && (
        <CampPickerDialog
          plan={plan}
          stopIndex={swappedIndex}
          onChange={updateStops}
          onClose={() => setSwappedIndex(null)}
        />
      )}
    </>
  );
}
