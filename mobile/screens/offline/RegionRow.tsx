import { formatBytes } from '@saltbush/core/format/units';
import { isRegionActive } from '@saltbush/core/offline/region';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { getRegionStatus } from '../../components/offline/region-status';
import { RegionProgress } from '../../components/offline/RegionProgress';
import { RegionThumbnail } from '../../components/offline/RegionThumbnail';
import { ActionMenu, type MenuAction } from '../../components/ui/ActionMenu';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useShowOnMap } from '../../lib/map/use-show-on-map';
import { cancelDownload, deleteRegion, queueRegion } from '../../lib/offline/region-actions';
import type { RegionListing } from '../../lib/offline/use-regions';
import { useRuntime } from '../../lib/runtime/context';
import { RenameRegionDialog } from './RenameRegionDialog';

const QUICK_ACTION_LABELS = {
  queued: 'Cancel',
  downloading: 'Cancel',
  failed: 'Retry',
  outdated: 'Update',
  ready: null,
};

export function RegionRow({ region }: { region: RegionListing }): ReactElement {
  const runtime = useRuntime();
  const showOnMap = useShowOnMap();
  const [dialog, setDialog] = useState<'menu' | 'rename' | null>(null);
  const { mutate: runAction } = useMutation({ mutationFn: (action: () => Promise<void>) => action() });

  async function confirmDeletion(): Promise<void> {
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
  }

  async function confirmCancellation(): Promise<void> {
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
  }

  const label = QUICK_ACTION_LABELS[region.state];
  const menuActions: MenuAction[] = [
    { title: 'Show on map', icon: 'map-outline', onPress: () => showOnMap({ bbox: region.bbox }) },
    { title: 'Rename', icon: 'create-outline', onPress: () => setDialog('rename') },
    { title: 'Delete', icon: 'trash-outline', tone: 'error', onPress: () => runAction(confirmDeletion) },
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
              onPress={() =>
                runAction(
                  isRegionActive(region) ? confirmCancellation : () => queueRegion(runtime, region.id),
                )
              }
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
