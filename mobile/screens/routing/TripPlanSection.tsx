import type { Position } from '@saltbush/core/api/common';
import { formatDate } from '@saltbush/core/format/dates';
import { getUnroutedLegs, type Plan } from '@saltbush/core/routing/plan';
import { hasNights } from '@saltbush/core/routing/plan-days';
import { describeProfiles } from '@saltbush/core/routing/plan-text';
import type { ReactElement } from 'react';
import { DeviceRouteNotice } from '../../components/routing/DeviceRouteNotice';
import { NewClosureNotices } from '../../components/routing/NewClosureNotices';
import { OwnDayTimeline } from '../../components/routing/OwnDayTimeline';
import { RouteDetails } from '../../components/routing/RouteDetails';
import { RouteSummary } from '../../components/routing/RouteSummary';
import { StopList } from '../../components/routing/StopList';
import { Badge } from '../../components/ui/Badge';
import { RowGroup } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { Section } from '../../components/ui/Section';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { useOpenPlanner } from '../../lib/routing/use-open-planner';
import { useTripPlan } from '../../lib/routing/use-trip-plan';

interface FocusProps {
  onFocus: (positions: Position[]) => void;
}

function SavedPlan({ plan, onEdit, onFocus }: FocusProps & { plan: Plan; onEdit: () => void }): ReactElement {
  const { stops, route, departureDate } = plan;
  return (
    <Column gap="lg">
      <NewClosureNotices plan={plan} onReroute={onEdit} />
      <Row gap="sm" wrap>
        <Badge
          icon="calendar-outline"
          label={departureDate ? `Leaving ${formatDate(departureDate)}` : 'No departure date'}
        />
        <Badge icon="trail-sign-outline" label={describeProfiles(plan)} />
      </Row>
      <RouteSummary plan={plan} />
      <DeviceRouteNotice route={route} onRefresh={onEdit} />
      {getUnroutedLegs(plan).length > 0 && (
        <Notice
          message="Unrouted legs are straight lines, not roads."
          action={{ label: 'Route them now', onPress: onEdit }}
        />
      )}
      {hasNights(stops) ? <OwnDayTimeline plan={plan} onSelect={onFocus} /> : <StopList plan={plan} />}
      {route && <RouteDetails stops={stops} route={route} isCollapsible onFocus={onFocus} />}
    </Column>
  );
}

/** A trip's saved plan, read from the device. */
export function TripPlanSection({ tripId, onFocus }: FocusProps & { tripId: string }): ReactElement {
  const planQuery = useTripPlan(tripId);
  const { editTripPlan } = useOpenPlanner();
  const editPlan = (): void => editTripPlan(tripId);
  return (
    <Section title="Plan" action={planQuery.data ? { label: 'Edit plan', onPress: editPlan } : undefined}>
      <QueryContent query={planQuery} placeholder={<SkeletonRows rowCount={1} />}>
        {(plan) =>
          plan ? (
            <SavedPlan plan={plan} onEdit={editPlan} onFocus={onFocus} />
          ) : (
            <RowGroup>
              <ListRow
                icon="trail-sign-outline"
                title="Plan a route"
                subtitle="See distances, surfaces and fuel stops."
                onPress={editPlan}
              />
            </RowGroup>
          )
        }
      </QueryContent>
    </Section>
  );
}
