import type { LatLon } from '@saltbush/core/api/common';
import { createStop } from '@saltbush/core/routing/plan';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/ui/IconTile';
import { PointSheet } from './PointSheet';

export function DroppedPinSheet({ point, onClose }: { point: LatLon; onClose: () => void }): ReactElement {
  return (
    <PointSheet
      title="Dropped pin"
      leading={<IconTile icon="location" size={40} />}
      stop={createStop('point', point)}
      onClose={onClose}
    />
  );
}
