import { useRouter } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { ErrorPanel, StatePanel } from '../../components/ui/StatePanel';
import { useRuntime } from '../../lib/runtime/context';
import { useCopySharedTrip } from '../../lib/sharing/queries';
import { NotSharedPanel } from './NotSharedPanel';

/** A route of its own, because saving needs the device database, which the Shared Trip screen must not open. */
export function SaveCopyScreen({ token }: { token: string }): ReactElement {
  const { feedback } = useRuntime();
  const router = useRouter();
  const { mutate: copyTrip, data: outcome, error, variables } = useCopySharedTrip(token);
  useEffect(() => copyTrip({ allowsDuplicate: false }), [copyTrip]);
  useEffect(() => {
    if (outcome?.kind !== 'saved') return;
    feedback.showToast({ message: 'Saved to your trips', tone: 'success' });
    router.replace(`/trips/${outcome.tripId}`);
  }, [outcome, router, feedback]);

  if (outcome?.kind === 'duplicate') {
    return (
      <Screen
        title="Save a copy"
        footer={<Button label="Save another copy" onPress={() => copyTrip({ allowsDuplicate: true })} />}
      >
        <StatePanel
          icon="albums-outline"
          title="Already in your trips"
          message={`You already have “${outcome.name}”. Another copy would bring any changes made since.`}
          action={{ label: 'Open my trip', onPress: () => router.replace(`/trips/${outcome.tripId}`) }}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Save a copy">
      {error && <ErrorPanel error={error} onRetry={() => copyTrip(variables)} />}
      {!error && (outcome?.kind === 'notShared' ? <NotSharedPanel /> : <SkeletonRows />)}
    </Screen>
  );
}
