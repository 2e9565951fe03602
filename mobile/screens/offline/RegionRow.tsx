import { formatBytes } from '@saltbush/core/format/units';
import { isRegionActive } from '@saltbush/core/offline/region';
import { type ReactElement, useState } from 'react';
import { getRegionStatus } from '../../components/offline/region-status';
import { RegionProgress } from '../../components/offline/RegionProgress';
import { RegionThumbnail } from '../../components/offline/RegionThumbnail';
import { ActionMenu, type MenuAction } from '../../components/ui/ActionMenu';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useShowOnMap } from '../../lib/map/use-show-on-map';
import { useCancelDownload, useDeleteRegion, useQueueRegion } from '../../lib/offline/queries';
import type { RegionListing } from '../../lib/offline/use-regions';
import { RenameRegionDialog } from './RenameRegionDialog';

const QUICK_ACTION_LABELS = {
  queued: 'Cancel',
  downloading: 'Cancel',
  failed: 'Retry',
  outdated: 'Update',
  ready: null,
};

export function RegionRow({ region }: { region: RegionListing }): ReactElement {
  const showOnMap = useShowOnMap();
  const [dialog, setDialog] = useState<'menu' | 'rename' | null>(null);
  const { mutate: queueRegion } = useQueueRegion(region.id);
  const { mutate: cancelDownload } = useCancelDownload(region);
  const { mutate: deleteRegion } = useDeleteRegion(region);

  const label = QUICK_ACTION_LABELS[region.state];
  const menuActions: MenuAction[] = [
    { title: 'Show on map', icon: 'map-outline', onPress: () => showOnMap({ bbox: region.bbox }) },
    { title: 'Rename', icon: 'create-outline', onPress: () => setDialog('rename') },
    { title: 'Delete', icon: 'trash-outline', tone: 'error', onPress: () => deleteRegion() },
  ];
  return (
    <>
      <ListRow
        title={region.name}
        subtitle={`${region.productName} · ${formatBytes(region.sizeBytes)}`}
        leading={<RegionThumbnail cells={region.cells} tone={getRegionStatus(region, true).tone} />}
        minHeight={70}
        onPress={() => setDialog('menu')}
        trailing={label ? null : <Icon name="ellipsis-horizontal" color="textTertiary" />}
        accessory={
          label && (
            <Button
              variant="text"
              label={label}
              accessibilityLabel={`${label} ${region.name}`}
              onPress={() => (isRegionActive(region) ? cancelDownload() : queueRegion())}
            />
          )
        }
      >
        <RegionProgress region={region} />
      </ListRow>
      {dialog === 'menu' && (
        <ActionMenu title={region.name} actions={menuActions} onClose={() => setDialog(null)} />
      )}
      {dialog === 'rename' && <RenameRegionDialog region={region} onClose={() => setDialog(null)} />}
    </>
  );
}
