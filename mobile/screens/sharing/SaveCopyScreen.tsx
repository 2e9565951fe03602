import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { Screen } from '../../components/ui/Screen';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { ErrorPanel } from '../../components/ui/StatePanel';
import { useRuntime } from '../../lib/runtime/context';
import { fetchSharedTrip, saveTripCopy } from '../../lib/sharing/shared-trip';
import { NotSharedPanel } from './NotSharedPanel';

/** A route of its own, because saving needs the device database, which the Shared Trip screen must not open. */
export function SaveCopyScreen({ token }: { token: string }): ReactElement {
  const runtime = useRuntime();
  const router = useRouter();
  const {
    mutate,
    data: tripId,
    error,
  } = useMutation({
    meta: { hasInlineError: true },
    async mutationFn() {
      const trip = await fetchSharedTrip(runtime.api, token);
      return trip && saveTripCopy(runtime, trip);
    },
  });
  useEffect(() => mutate(), [mutate]);
  useEffect(() => {
    if (!tripId) return;
    runtime.feedback.showToast({ message: 'Saved to your trips', tone: 'success' });
    router.replace(`/trips/${tripId}`);
  }, [tripId, router, runtime]);

  return (
    <Screen title="Save a copy">
      {error && <ErrorPanel error={error} onRetry={mutate} />}
      {!error && (tripId === null ? <NotSharedPanel /> : <SkeletonRows />)}
    </Screen>
  );
}
