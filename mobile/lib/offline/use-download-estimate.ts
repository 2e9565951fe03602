import type { DownloadScope, ManifestEntry } from '@saltbush/core/api/offline';
import { type DownloadPlan, planDownload } from '@saltbush/core/offline/download-plan';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import { listCountedChunks } from './chunk-repository';
import { fetchManifest, findLimitError } from './download-planner';

export interface DownloadEstimate extends DownloadPlan {
  manifest: ManifestEntry[];
  /** Why `scope` cannot be downloaded as one region. */
  validationMessage: string | null;
}

/** Sizes a download. A null `scope` queries nothing. */
export function useDownloadEstimate(scope: DownloadScope | null): UseQueryResult<DownloadEstimate> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['downloadEstimate', scope],
    queryFn: scope
      ? async ({ signal }) => {
          const manifest = await fetchManifest(runtime, scope, signal);
          const plan = planDownload(scope, manifest, await listCountedChunks(runtime.database));
          return {
            ...plan,
            manifest,
            validationMessage: (await findLimitError(runtime, scope, plan))?.message ?? null,
          };
        }
      : skipToken,
    gcTime: 0,
  });
}
