import { type ReactElement, useState } from 'react';
import { ActionMenu, type MenuAction } from '../../components/ui/ActionMenu';
import { RowGroup } from '../../components/ui/Card';
import { Dialog } from '../../components/ui/Dialog';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { useActiveRecording, useDeleteTrip, useEndRemoteRecordings } from '../../lib/recording/use-recording';
import type { ExportedFile } from '../../lib/services/file-transfer';
import { useExportFile, useExportTrip } from '../../lib/trip-files/queries';
import type { TripHeader } from '../../lib/trips/repository';

function ExportPartsDialog({ files, onClose }: { files: ExportedFile[]; onClose: () => void }): ReactElement {
  const { mutate: exportFile, isPending } = useExportFile();
  const [exportedFiles, setExportedFiles] = useState<ExportedFile[]>([]);
  return (
    <Dialog
      title={`Export in ${files.length} parts`}
      subtitle="As one file, this trip would be too large to import."
      onClose={onClose}
    >
      <RowGroup>
        {files.map((file, index) => (
          <ListRow
            key={file.name}
            title={`Part ${index + 1}`}
            subtitle={file.name}
            {...(exportedFiles.includes(file)
              ? { icon: 'checkmark', tone: 'success' }
              : { icon: 'download-outline' })}
            disabled={isPending}
            onPress={() => exportFile(file, { onSuccess: () => setExportedFiles([...exportedFiles, file]) })}
          />
        ))}
      </RowGroup>
    </Dialog>
  );
}

interface Props {
  trip: TripHeader;
  label: string;
  variant?: 'floating' | 'plain';
  onDeleting?: () => void;
}

/** A button that offers to export or delete `trip`. */
export function TripMenu({ trip, label, variant, onDeleting }: Props): ReactElement {
  const { mutate: exportTrip, data: parts, reset: closeParts } = useExportTrip(trip.id);
  const { mutate: deleteTrip } = useDeleteTrip(onDeleting);
  const { mutate: endRemoteRecordings } = useEndRemoteRecordings(trip.id);
  const [isOpen, setIsOpen] = useState(false);
  const isRecordedByOtherDevice =
    useActiveRecording()?.tripId !== trip.id && (trip.state === 'recording' || trip.state === 'paused');
  const completeAction: MenuAction = {
    title: 'Mark completed',
    subtitle: 'If the device recording it is lost',
    icon: 'checkmark',
    onPress: () => endRemoteRecordings(),
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={label}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionMenu
          title={trip.name}
          onClose={() => setIsOpen(false)}
          actions={[
            ...(isRecordedByOtherDevice ? [completeAction] : []),
            {
              title: 'Export GPX',
              subtitle: 'For GPS units and other map apps',
              icon: 'download-outline',
              onPress: () => exportTrip('gpx'),
            },
            {
              title: 'Export KML',
              subtitle: 'For Google Earth',
              icon: 'earth-outline',
              onPress: () => exportTrip('kml'),
            },
            { title: 'Delete trip', icon: 'trash-outline', tone: 'error', onPress: () => deleteTrip(trip) },
          ]}
        />
      )}
      {parts && <ExportPartsDialog files={parts} onClose={closeParts} />}
    </>
  );
}
