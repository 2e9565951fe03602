import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import type { ExportedFile } from '../services/file-transfer';
import { createTripFiles, type ExportFormat } from './export-trip';

export function useExportFile(): UseMutationResult<void, Error, ExportedFile> {
  const { services, feedback } = useRuntime();
  return useMutation({
    mutationFn: (file) => services.fileTransfer.exportFile(file),
    onMutate: () => feedback.showToast({ message: 'Preparing the file…' }),
    onSuccess: feedback.dismissToast,
  });
}

/** Exports a trip that fits one file. Otherwise it resolves to the parts, which the traveller exports one by one. */
export function useExportTrip(tripId: string): UseMutationResult<ExportedFile[] | null, Error, ExportFormat> {
  const { database } = useRuntime();
  const { mutate: exportFile } = useExportFile();
  return useMutation({
    async mutationFn(format) {
      const files = await createTripFiles(database, tripId, format);
      if (files.length > 1) return files;
      if (files[0]) exportFile(files[0]);
      return null;
    },
  });
}
