import { type ReactElement, useState } from 'react';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { IconButton } from '../../components/ui/IconButton';
import { useExportGpx } from '../../lib/gpx/use-gpx';
import type { StoredTrip } from '../../lib/trips/repository';
import { ShareTripDialog } from '../sharing/ShareTripDialog';

interface Props {
  trip: StoredTrip;
  variant: 'floating' | 'plain';
  onDelete: () => void;
}

export function TripActions({ trip, variant, onDelete }: Props): ReactElement {
  const { mutate: exportGpx, isPending: isExporting } = useExportGpx(trip.id);
  const [dialog, setDialog] = useState<'share' | 'menu' | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <>
      <IconButton icon="share-outline" label="Share" variant={variant} onPress={() => setDialog('share')} />
      <IconButton
        icon="ellipsis-horizontal"
        label="Trip options"
        variant={variant}
        onPress={() => setDialog('menu')}
      />
      {dialog === 'share' && <ShareTripDialog tripId={trip.id} onClose={closeDialog} />}
      {dialog === 'menu' && (
        <ActionMenu
          title={trip.name}
          onClose={closeDialog}
          actions={[
            {
              title: 'Export GPX',
              subtitle: 'Tracks, route and waypoints',
              icon: 'download-outline',
              disabled: isExporting,
              onPress: exportGpx,
            },
            { title: 'Delete trip', icon: 'trash-outline', tone: 'error', onPress: onDelete },
          ]}
        />
      )}
    </>
  );
}
