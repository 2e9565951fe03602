import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';
import { StatePanel } from '../../components/ui/StatePanel';
import { NO_SIGNAL_MESSAGE } from '../../lib/location/location-tracker';
import { findAccessProblem } from '../../lib/location/request-access';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { useRuntime } from '../../lib/runtime/context';
import { LocationReport } from './LocationReport';

export function MyLocationScreen(): ReactElement {
  const runtime = useRuntime();
  const { fix, access, permission, hasNoSignal, requestAccess } = useCurrentLocation();
  if (fix) return <LocationReport fix={fix} hasNoSignal={hasNoSignal} />;

  const problem = access && findAccessProblem(runtime, access, 'display');
  return (
    <Screen title="My Location">
      {problem ? (
        <StatePanel
          icon="location-outline"
          title={problem.title}
          message={
            permission === 'undetermined'
              ? 'Allow location to see your coordinates and share where you are.'
              : problem.message
          }
          action={{
            label: 'Allow location',
            onPress: () => void requestAccess().catch(runtime.feedback.showError),
          }}
        />
      ) : (
        <StatePanel
          icon={{ material: 'satellite-variant' }}
          tone={hasNoSignal ? 'warning' : 'neutral'}
          title={hasNoSignal ? 'No position yet' : 'Finding your position…'}
          message={
            hasNoSignal ? NO_SIGNAL_MESSAGE : 'GPS works without phone signal. A clear view of the sky helps.'
          }
        />
      )}
    </Screen>
  );
}
