import type { Poi } from '@saltbush/core/api/pois';
import { formatCount } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import { useDistanceLabel } from '../../lib/pois/use-distance-label';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** The rating and the distance from the traveller. */
export function RatingLine({ poi }: { poi: Poi }): ReactElement {
  const distanceLabel = useDistanceLabel(poi);
  const isRated = poi.ratingCount > 0;
  return (
    <Row gap="md" wrap style={{ rowGap: 0 }}>
      <Row gap="xs">
        <Icon name={isRated ? 'star' : 'star-outline'} size={17} color={isRated ? 'star' : 'textSecondary'} />
        {isRated && <Text variant="bodyStrong">{poi.ratingAvg.toFixed(1)}</Text>}
        <Text variant="small" color="textSecondary">
          {isRated ? `(${formatCount(poi.ratingCount, 'review')})` : 'Not rated yet'}
        </Text>
      </Row>
      {distanceLabel ? (
        <Row gap="xs">
          <Icon name="navigate-outline" size={15} color="textSecondary" />
          <Text variant="small" color="textSecondary">
            {distanceLabel}
          </Text>
        </Row>
      ) : null}
    </Row>
  );
}
