import type { Position } from '@saltbush/core/api/common';
import { routeErrorDetailsSchema, type RouteStop } from '@saltbush/core/api/routing';
import { getUnroutedLegs, type Plan } from '@saltbush/core/routing/plan';
import { getPlanLine } from '@saltbush/core/routing/plan-lines';
import { suggestTripName } from '@saltbush/core/routing/plan-text';
import { findMinCostInsertionIndex, insertStop } from '@saltbush/core/routing/stop-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { RouteCoverageCard } from '../../components/offline/RouteCoverage';
import { DeviceRouteNotice } from '../../components/routing/DeviceRouteNotice';
import { NewClosureNotices } from '../../components/routing/NewClosureNotices';
import { RouteDetails } from '../../components/routing/RouteDetails';
import { RouteNotice } from '../../components/routing/RouteNotice';
import { RouteSummary } from '../../components/routing/RouteSummary';
import { PLAN_THROUGH_LABEL } from '../../components/routing/RouteWarnings';
import { Column } from '../../components/ui/Layout';
import type { NoticeProps } from '../../components/ui/Notice';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { ApiError, isTransientError, NetworkError } from '../../lib/api/errors';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { describeError } from '../../lib/feedback/errors';
import { avoidStretch } from '../../lib/routing/draft';
import type { Planner } from '../../lib/routing/use-planner';
import { useRuntime } from '../../lib/runtime/context';

/** For figures of the previous route while the next one loads. */
export const OUTDATED_STYLE = StyleSheet.create({ view: { opacity: 0.4, pointerEvents: 'none' } }).view;

interface Props {
  planner: Planner;
  onFocus: (positions: Position[]) => void;
  /** Shown under the totals. */
  children: ReactNode;
}

function describeFailure({ plan, error, retry, updateOptions }: Planner, isOnline: boolean): NoticeProps {
  const retryAction =
    isOnline && isTransientError(error) ? { label: 'Try again', onPress: retry } : undefined;
  if (error instanceof NetworkError) {
    return {
      icon: 'cloud-offline-outline',
      title: 'Routing needs a connection',
      action: retryAction,
      message:
        plan && getUnroutedLegs(plan).length === 0
          ? 'This route may not reflect recent closures.'
          : 'These roads aren’t downloaded, so the legs are straight lines until you’re back online.',
    };
  }
  const closedTrackIds =
    error instanceof ApiError && routeErrorDetailsSchema.safeParse(error.details).data?.closedTrackIds;
  return {
    tone: 'error',
    title: closedTrackIds ? 'Road closed' : 'No route',
    message: describeError(error),
    action: closedTrackIds
      ? {
          label: PLAN_THROUGH_LABEL,
          onPress: () =>
            updateOptions(({ allowedClosureIds }) => ({
              allowedClosureIds: [...allowedClosureIds, ...closedTrackIds],
            })),
        }
      : retryAction,
  };
}

function PlanCoverage({ plan, name }: { plan: Plan; name: string }): ReactElement {
  const { stops, route } = plan;
  return (
    <RouteCoverageCard name={name} lines={useMemo(() => [getPlanLine({ stops, route })], [stops, route])} />
  );
}

export function PlannerResult({ planner, onFocus, children }: Props): ReactElement | null {
  const runtime = useRuntime();
  const { feedback } = runtime;
  const { isOnline } = useConnectivity();
  const { plan, trip, isLoading, error, retry, updateOptions } = planner;
  if (!plan) return isLoading ? <SkeletonRows rowCount={3} /> : null;
  const { stops, route } = plan;

  function addServiceStop(stop: RouteStop, stopIndex: number): void {
    feedback.showToast({ message: `${stop.label} is now a stop` });
    // After a second quick tap the draft has more stops than the route on screen, so `stopIndex` does not apply.
    updateOptions(({ stops: current }) => ({
      stops: insertStop(
        current,
        current.length === stops.length ? stopIndex : findMinCostInsertionIndex(current, stop),
        stop,
      ),
    }));
  }

  function toggleClosure(trackId: string): void {
    updateOptions(({ allowedClosureIds: ids }) => ({
      allowedClosureIds: ids.includes(trackId) ? ids.filter((id) => id !== trackId) : [...ids, trackId],
    }));
  }

  const coverage = <PlanCoverage plan={plan} name={trip?.name ?? suggestTripName(stops)} />;
  return (
    <Column gap="lg" aria-busy={isLoading} aria-disabled={isLoading} style={isLoading && OUTDATED_STYLE}>
      {error && <RouteNotice {...describeFailure(planner, isOnline)} />}
      {(!error || isTransientError(error)) && <NewClosureNotices plan={plan} onReroute={retry} />}
      <RouteSummary plan={plan} />
      {children}
      <DeviceRouteNotice route={route} onRefresh={retry} />
      {route ? (
        <RouteDetails
          stops={stops}
          route={route}
          onFocus={onFocus}
          onAddStop={addServiceStop}
          onToggleClosure={toggleClosure}
          onAvoid={(stretch) => void avoidStretch(runtime, stretch).catch(feedback.showError)}
        >
          {coverage}
        </RouteDetails>
      ) : (
        coverage
      )}
    </Column>
  );
}
