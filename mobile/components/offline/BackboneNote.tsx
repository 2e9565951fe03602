import { formatBytes } from '@saltbush/core/format/units';
import type { ComponentProps, ReactElement } from 'react';
import { BACKBONE_REQUEST, useBackboneStatus } from '../../lib/offline/backbone';
import { useDownloadEstimate } from '../../lib/offline/use-download-estimate';
import { Text } from '../ui/Text';

/** The size of the nationwide roads, when the next download also queues them. */
export function BackboneNote(
  textProps: Pick<ComponentProps<typeof Text>, 'variant' | 'align'>,
): ReactElement | null {
  const isDue = useBackboneStatus()?.isDue;
  const sizeBytes = useDownloadEstimate(isDue ? BACKBONE_REQUEST : null).data?.sizeBytes;
  // The line is present before its size is known: adding it later would resize the sheet, and so the selected area.
  return isDue && sizeBytes !== 0 ? (
    <Text variant="small" color="textSecondary" {...textProps}>
      {`Plus ${sizeBytes ? `${formatBytes(sizeBytes)} of ` : ''}nationwide roads, for detours`}
    </Text>
  ) : null;
}
