import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useOpenTab } from '../navigation/use-open-tab';
import { useRuntime } from '../runtime/context';
import type { PickedFile } from '../services/file-transfer';
import { getTripImporter } from './trip-importer';

/** Imports each file that another app opens in Saltbush. */
export function useOpenedFiles(): void {
  const runtime = useRuntime();
  const router = useRouter();
  const openTab = useOpenTab();
  const importFile = useEffectEvent(async (file: PickedFile) => {
    // Android delivers the file again when it restores the app from the recent apps list.
    const isConfirmed = await runtime.feedback.requestConfirmation({
      title: 'Import as a new trip?',
      message: file.name,
      confirmLabel: 'Import',
    });
    if (!isConfirmed) return;
    openTab('/trips');
    const tripId = await getTripImporter(runtime).importFile(file);
    if (tripId) router.push(`/trips/${tripId}`);
  });
  useEffect(
    () => runtime.services.fileTransfer.watchOpenedFiles?.((file) => void importFile(file)),
    [runtime],
  );
}
