import { formatBytes } from '@saltbush/core/format/units';
import { sumSizes } from '@saltbush/core/offline/download-plan';
import type { ReactElement } from 'react';
import { useFreeStorage } from '../../lib/offline/use-free-storage';
import { useInstalledChunks } from '../../lib/offline/use-installed-chunks';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** Keeps a small download visible on a large disk. */
const MIN_VISIBLE_FRACTION = 0.02;

export function StorageCard(): ReactElement {
  const usedBytes = sumSizes(useInstalledChunks() ?? []);
  const freeBytes = useFreeStorage();
  const fraction =
    usedBytes > 0 ? Math.max(MIN_VISIBLE_FRACTION, usedBytes / (usedBytes + (freeBytes ?? Infinity))) : 0;
  return (
    <Card padding="lg" gap="md">
      <Row align="flex-start" gap="md">
        <Column fill>
          <Text variant="title">{usedBytes > 0 ? formatBytes(usedBytes) : '0 MB'}</Text>
          <Text variant="small" color="textSecondary">
            Maps on this device
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="title" color="textSecondary">
            {freeBytes === undefined ? '–' : formatBytes(freeBytes)}
          </Text>
          <Text variant="small" color="textSecondary">
            Free storage
          </Text>
        </Column>
      </Row>
      <ProgressBar label="Storage used by maps" progress={fraction} height={8} />
    </Card>
  );
}
