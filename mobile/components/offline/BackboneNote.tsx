import { formatBytes } from '@saltbush/core/format/units';
import type { ComponentProps, ReactElement } from 'react';
import { BACKBONE_REQUEST, useBackboneStatus } from '../../lib/offline/backbone';
import { useDownloadEstimate } from '../../lib/offline/use-download-estimate';
import { Text } from '../ui/Text';

/** The size of the nationwide roads, when the next download also queues them. */
export function BackboneNote(
  textProps: Pick<ComponentProps<typeof Text>, 'variant' | 'align'>,
): ReactElement | null {
  const sizeBytes = useDownloadEstimate(useBackboneStatus()?.isDue ? BACKBONE_REQUEST : null).data?.sizeBytes;
  return sizeBytes ? (
    <Text variant="small" color="textSecondary" {...textProps}>
      Plus {formatBytes(sizeBytes)} of nationwide roads, for detours
    </Text>
  ) : null;
}
