import { useQuery } from '@tanstack/react-query';
import { useSession } from '../auth/use-session';
import { useLocalQuery } from '../runtime/use-local-query';
import { useRuntime } from '../runtime/context';
import { listOwnReports, type OwnReport, refreshOwnReports } from './reports';

/** The traveller's own reports, newest first: from the device, with their status refreshed when online. */
export function useOwnReports(): OwnReport[] | undefined {
  const runtime = useRuntime();
  useQuery({
    queryKey: ['conditionReports'],
    queryFn: () => refreshOwnReports(runtime).then(() => null),
    enabled: Boolean(useSession().token),
    staleTime: 0,
  });
  return useLocalQuery({
    queryKey: ['conditionReports'],
    tableNames: ['conditionReports', 'outbox'],
    read: listOwnReports,
  }).data;
}
