import { getUnroutedLegs, type Plan } from '@saltbush/core/routing/plan';
import type { ReactElement } from 'react';
import { DeviceRouteNotice } from '../../components/routing/DeviceRouteNotice';
import { NewClosureNotices } from '../../components/routing/NewClosureNotices';
import { RouteDetails } from '../../components/routing/RouteDetails';
import { RouteSummary } from '../../components/routing/RouteSummary';
import { StopList } from '../../components/routing/StopList';
import { RowGroup } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { Section } from '../../components/ui/Section';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { useShowOnMap } from '../../lib/map/use-show-on-map';
import { useOpenPlanner } from '../../lib/routing/use-open-planner';
import { useTripPlan } from '../../lib/routing/use-trip-plan';
import { createFocusTarget } from './use-planner-view';

function SavedPlan({ plan, onEdit }: { plan: Plan; onEdit: () => void }): ReactElement {
  const showOnMap = useShowOnMap();
  const { stops, route } = plan;
  return (
    <Column gap="lg">
      <NewClosureNotices plan={plan} onReroute={onEdit} />
      <RouteSummary plan={plan} />
      <DeviceRouteNotice route={route} onRefresh={onEdit} />
      {getUnroutedLegs(plan).length > 0 && (
        <Notice
          message="Unrouted legs are straight lines, not roads."
          action={{ label: 'Route them now', onPress: onEdit }}
        />
      )}
      <StopList plan={plan} />
      {route && (
        <RouteDetails
          stops={stops}
          route={route}
          isCollapsible
          onFocus={(positions) => showOnMap(createFocusTarget(positions))}
        />
      )}
    </Column>
  );
}

/** A trip's saved plan, read from the device. */
export function TripPlanSection({ tripId }: { tripId: string }): ReactElement {
  const planQuery = useTripPlan(tripId);
  const { editTripPlan } = useOpenPlanner();
  const editPlan = (): void => editTripPlan(tripId);
  return (
    <Section title="Plan" action={planQuery.data ? { label: 'Edit plan', onPress: editPlan } : undefined}>
      <QueryContent query={planQuery} placeholder={<SkeletonRows rowCount={1} />}>
        {(plan) =>
          plan ? (
            <SavedPlan plan={plan} onEdit={editPlan} />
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
