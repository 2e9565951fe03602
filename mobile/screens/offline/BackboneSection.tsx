import { formatBytes } from '@saltbush/core/format/units';
import type { OfflineRegion } from '@saltbush/core/offline/region';
import type { ReactElement } from 'react';
import { RegionProgress } from '../../components/offline/RegionProgress';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { BACKBONE_REQUEST, useBackboneStatus } from '../../lib/offline/backbone';
import { useDownloadBackbone, useRemoveBackbone } from '../../lib/offline/queries';
import { useDownloadEstimate } from '../../lib/offline/use-download-estimate';

function getActionLabel(download: OfflineRegion | null): string | null {
  if (!download) return 'Download';
  if (download.state === 'failed') return 'Retry';
  return download.state === 'outdated' ? 'Update' : null;
}

/** The nationwide roads with their size. Hidden while the server has none to offer. */
export function BackboneSection(): ReactElement | null {
  const download = useBackboneStatus()?.download;
  const estimate = useDownloadEstimate(download === null ? BACKBONE_REQUEST : null).data;
  const { mutate: downloadBackbone } = useDownloadBackbone();
  const { mutate: removeBackbone } = useRemoveBackbone();
  const sizeBytes = (download ?? estimate)?.sizeBytes;
  if (download === undefined || (sizeBytes === 0 && (download?.state ?? 'ready') === 'ready')) return null;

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
                  onPress={() => downloadBackbone()}
                />
              )}
              {download && (
                <IconButton
                  icon="trash-outline"
                  label="Remove nationwide roads"
                  onPress={() => removeBackbone()}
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
