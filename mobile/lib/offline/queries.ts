import type { DownloadScope, ManifestEntry } from '@saltbush/core/api/offline';
import type { OfflineRegion, RegionRequest } from '@saltbush/core/offline/region';
import { splitRegion } from '@saltbush/core/offline/split-region';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import { fetchManifest } from './download-planner';
import {
  addRegion,
  cancelDownload,
  deleteRegion,
  downloadBackbone,
  queueRegion,
  removeBackbone,
} from './region-actions';
import { updateRegion } from './region-repository';

type Mutation<Variables = void> = UseMutationResult<unknown, Error, Variables>;

export function useAddRegion(
  request: RegionRequest,
  estimatedBytes: number,
  onSuccess: () => void,
): Mutation {
  const runtime = useRuntime();
  return useMutation({ mutationFn: () => addRegion(runtime, request, estimatedBytes), onSuccess });
}

/** Queues `scope` as one Touring region, or as several when it exceeds the size limit. */
export function useDownloadCorridor(
  name: string,
  scope: DownloadScope,
  knownManifest?: ManifestEntry[],
): Mutation {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn() {
      const manifest = knownManifest ?? (await fetchManifest(runtime, scope));
      for (const part of splitRegion({ ...scope, name, productId: 'touring' }, manifest))
        await addRegion(runtime, part, part.sizeBytes);
    },
  });
}

export function useQueueRegion(id: string): Mutation {
  const runtime = useRuntime();
  return useMutation({ mutationFn: () => queueRegion(runtime, id) });
}

export function useRenameRegion(id: string, onSuccess: () => void): Mutation<string> {
  const { database } = useRuntime();
  return useMutation({ mutationFn: (name) => updateRegion(database, id, { name }), onSuccess });
}

/** Requests confirmation unless `region` has a completed download, which a cancellation keeps. */
export function useCancelDownload(region: OfflineRegion): Mutation {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn() {
      const isConfirmed =
        region.downloadedAt !== null ||
        (await runtime.feedback.requestConfirmation({
          title: 'Cancel this download?',
          message: 'The part that has arrived is removed.',
          confirmLabel: 'Cancel download',
          cancelLabel: 'Keep going',
          isDestructive: true,
        }));
      if (isConfirmed) await cancelDownload(runtime, region);
    },
  });
}

export function useDeleteRegion(region: OfflineRegion): Mutation {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn() {
      const isConfirmed = await runtime.feedback.requestConfirmation({
        title: `Delete ${region.name}?`,
        message:
          region.retainedTilesetIds.length > 0
            ? 'The server no longer has all of it, so you can’t download it again. Your trips and other maps stay.'
            : 'You’ll need a connection to download it again. Your trips and other maps stay.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) await deleteRegion(runtime, region.id);
    },
  });
}

export function useDeleteHiddenRegions(
  regions: readonly OfflineRegion[],
  confirmationTitle: string,
): Mutation {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn() {
      const isConfirmed = await runtime.feedback.requestConfirmation({
        title: confirmationTitle,
        message: 'This applies to every account on this device. Your trips and other maps stay.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) for (const { id } of regions) await deleteRegion(runtime, id);
    },
  });
}

export function useDownloadBackbone(): Mutation {
  const runtime = useRuntime();
  return useMutation({ mutationFn: () => downloadBackbone(runtime) });
}

export function useRemoveBackbone(): Mutation {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn() {
      const isConfirmed = await runtime.feedback.requestConfirmation({
        title: 'Remove nationwide roads?',
        message: 'With no signal, routes and detours will have to stay inside your downloaded maps.',
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (isConfirmed) await removeBackbone(runtime);
    },
  });
}
