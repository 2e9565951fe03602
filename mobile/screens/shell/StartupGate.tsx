import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { BrandMark } from '../../components/ui/BrandMark';
import { Column } from '../../components/ui/Layout';
import { ErrorPanel, StatePanel } from '../../components/ui/StatePanel';
import { useRuntime } from '../../lib/runtime/context';
import { DatabaseInUseError } from '../../lib/services/sql-connection';
import { restoreDeviceState } from './start-app';

/** With `enabled` false it observes start-up without causing it. */
export function useStartup(enabled: boolean): UseQueryResult<boolean> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['local', 'startup'],
    queryFn: () => restoreDeviceState(runtime).then(() => true),
    staleTime: Infinity,
    retry: (_failureCount, error) => error instanceof DatabaseInUseError,
    retryDelay: 200,
    enabled,
  });
}

/** Renders `children` only once the device database is open. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { data: isReady, error, failureReason, refetch } = useStartup(true);
  if (isReady) return children;
  if (failureReason instanceof DatabaseInUseError) {
    return (
      <StatePanel
        icon="copy-outline"
        title="Saltbush is open in another tab"
        message="Your trips can be open in one tab at a time. Close the other tab and this one will carry on."
      />
    );
  }
  if (error) return <ErrorPanel error={error} onRetry={() => void refetch()} />;
  return (
    <Column fill align="center" justify="center">
      <BrandMark size={96} />
    </Column>
  );
}
