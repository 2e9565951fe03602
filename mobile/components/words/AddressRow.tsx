import type { LatLon } from '@saltbush/core/api/common';
import { formatDmsCoordinates, formatLocationText, WORDS_LABEL } from '@saltbush/core/format/coordinates';
import { formatDecimalCoordinates } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import { useTextActions } from '../../lib/runtime/use-text-actions';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

interface Props {
  /** The first line of the shared text. */
  title: string;
  point: LatLon;
  threeWords: string | null;
}

/** A position's coordinates and three-word address, with a button that shares both. */
export function AddressRow({ title, point, threeWords }: Props): ReactElement {
  const { shareText } = useTextActions();
  return (
    <ListRow
      title={formatDecimalCoordinates(point)}
      subtitle={threeWords ? `${WORDS_LABEL}: ${threeWords}` : formatDmsCoordinates(point).join(', ')}
      accessory={
        <IconButton
          icon="share-outline"
          label="Share"
          onPress={() => shareText(formatLocationText(title, point, threeWords), 'Location')}
        />
      }
    />
  );
}
