import { isRegionActive, type OfflineRegion } from '@saltbush/core/offline/region';
import type { ReactElement } from 'react';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { useKeepAwake } from '../../lib/location/use-keep-awake';
import { TONE_COLORS } from '../../lib/theme/colors';
import { Column } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { describeRetainedContent, getRegionStatus } from './region-status';

/** A region's status text, with its progress bar, its error message or its retained content. */
export function RegionProgress({ region }: { region: OfflineRegion }): ReactElement {
  const { isOnline } = useConnectivity();
  const { label, tone } = getRegionStatus(region, isOnline);
  const detail = region.state === 'failed' ? region.errorMessage : describeRetainedContent(region);
  // A locked phone suspends the app, and the download with it.
  useKeepAwake(region.state === 'downloading' && isOnline);
  return (
    <Column gap="xs">
      <Text variant="smallStrong" color={TONE_COLORS[tone].foreground}>
        {label}
      </Text>
      {isRegionActive(region) && <ProgressBar label={`${region.name} download`} progress={region.progress} />}
      {detail !== null && (
        <Text variant="small" color="textSecondary">
          {detail}
        </Text>
      )}
    </Column>
  );
}
