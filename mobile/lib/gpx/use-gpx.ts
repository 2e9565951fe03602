import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import type { PickedFile } from '../services/file-transfer';
import { createGpxExport } from './export-gpx';
import { importGpxFile } from './import-gpx';

/** Resolves to the ids of the new trips. The caller displays a failure, whose message can be long. */
export function useImportGpx(): UseMutationResult<string[], Error, PickedFile> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (file) => importGpxFile(runtime, file),
    onSuccess: (tripIds) =>
      runtime.feedback.showToast({
        message: tripIds.length > 1 ? 'Trip imported, with its route as a second trip' : 'Trip imported',
        tone: 'success',
      }),
    meta: { hasInlineError: true },
  });
}

export function useExportGpx(tripId: string): UseMutationResult<void, Error, void> {
  const { database, services, feedback } = useRuntime();
  return useMutation({
    mutationFn: async () => services.fileTransfer.exportFile(await createGpxExport(database, tripId)),
    onMutate: () => feedback.showToast({ message: 'Preparing the GPX file…' }),
    onSuccess: feedback.dismissToast,
  });
}
