import { formatBytes } from '@saltbush/core/format/units';
import type { OfflineRegion } from '@saltbush/core/offline/region';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RegionProgress } from '../../components/offline/RegionProgress';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { BACKBONE_REQUEST, useBackboneStatus } from '../../lib/offline/backbone';
import { downloadBackbone, removeBackbone } from '../../lib/offline/region-actions';
import { useDownloadEstimate } from '../../lib/offline/use-download-estimate';
import { useRuntime } from '../../lib/runtime/context';

function getActionLabel(download: OfflineRegion | null): string | null {
  if (!download) return 'Download';
  if (download.state === 'failed') return 'Retry';
  return download.state === 'outdated' ? 'Update' : null;
}

/** The nationwide roads with their size. Hidden while the server has none to offer. */
export function BackboneSection(): ReactElement | null {
  const runtime = useRuntime();
  const download = useBackboneStatus()?.download;
  const estimate = useDownloadEstimate(download === null ? BACKBONE_REQUEST : null).data;
  const { mutate: runAction } = useMutation({ mutationFn: (action: () => Promise<void>) => action() });
  const sizeBytes = (download ?? estimate)?.sizeBytes;
  if (download === undefined || (sizeBytes === 0 && (download?.state ?? 'ready') === 'ready')) return null;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await runtime.feedback.requestConfirmation({
      title: 'Remove nationwide roads?',
      message: 'With no signal, routes and detours will have to stay inside your downloaded maps.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await removeBackbone(runtime);
  }

  const actionLabel = getActionLabel(download);
  return (
    <Section title="Offline routing">
      <RowGroup>
        <ListRow
          icon={{ material: 'road-variant' }}
          title={BACKBONE_REQUEST.name}
          subtitle={`For long detours${sizeBytes ? ` · ${formatBytes(sizeBytes)}` : ''}`}
          minHeight={70}
          accessory={
            <>
              {actionLabel && (
                <Button
                  variant="text"
                  label={actionLabel}
                  accessibilityLabel={`${actionLabel} nationwide roads`}
                  onPress={() => runAction(() => downloadBackbone(runtime))}
                />
              )}
              {download && (
                <IconButton
                  icon="trash-outline"
                  label="Remove nationwide roads"
                  onPress={() => runAction(confirmRemoval)}
                />
              )}
            </>
          }
        >
          {download && <RegionProgress region={download} />}
        </ListRow>
      </RowGroup>
    </Section>
  );
}
