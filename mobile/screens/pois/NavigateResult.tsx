import { type ReactElement, useState } from 'react';
import { StaleFixNotice } from '../../components/location/StaleFixNotice';
import { DeviceRouteNotice } from '../../components/routing/DeviceRouteNotice';
import { FuelRangeNotice, RouteFacts } from '../../components/routing/RouteFacts';
import { RouteSummary } from '../../components/routing/RouteSummary';
import { RouteWarnings } from '../../components/routing/RouteWarnings';
import { Column } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { isTransientError, NetworkError } from '../../lib/api/errors';
import { describeError } from '../../lib/feedback/errors';
import { NO_SIGNAL_MESSAGE } from '../../lib/location/location-tracker';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { HomePicker } from '../profile/HomePicker';
import type { PoiRoute } from './use-poi-route';

function MissingHomeNotice(): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Notice
        icon="home-outline"
        message="You haven’t set Home yet."
        action={{ label: 'Set Home', onPress: () => setIsPicking(true) }}
      />
      {isPicking && <HomePicker onClose={() => setIsPicking(false)} />}
    </>
  );
}

function MissingFixNotice(): ReactElement {
  const { permission, hasNoSignal, requestAccess } = useCurrentLocation();
  if (permission === 'denied' || permission === 'undetermined') {
    return (
      <Notice
        icon="locate-outline"
        message="Allow location to start from where you are."
        action={{ label: 'Allow', onPress: requestAccess }}
      />
    );
  }
  return hasNoSignal ? (
    <Notice tone="warning" message={NO_SIGNAL_MESSAGE} />
  ) : (
    <Notice icon="locate-outline" message="Looking for your position…" />
  );
}

export function NavigateResult({
  poiRoute: { plan, originKind, isLoading, error, retry },
}: {
  poiRoute: PoiRoute;
}): ReactElement {
  if (!plan) return originKind === 'home' ? <MissingHomeNotice /> : <MissingFixNotice />;
  const action = isTransientError(error) ? { label: 'Try again', onPress: retry } : undefined;
  return (
    <>
      {isLoading && <Notice icon="hourglass-outline" message="Finding a route…" />}
      {error instanceof NetworkError ? (
        <Notice
          icon="cloud-offline-outline"
          title="Routing needs a connection"
          message="These roads aren’t downloaded, so this is a straight line."
          action={action}
        />
      ) : (
        error && <Notice tone="error" title="No route" message={describeError(error)} action={action} />
      )}
      {originKind === 'location' && <StaleFixNotice />}
      <RouteSummary plan={plan} />
      <DeviceRouteNotice route={plan.route} onRefresh={retry} />
      {plan.route && (
        <Column gap="sm">
          <FuelRangeNotice stops={plan.stops} route={plan.route} />
          <RouteWarnings stops={plan.stops} warnings={plan.route.warnings} />
          <RouteFacts stops={plan.stops} route={plan.route} />
        </Column>
      )}
    </>
  );
}
