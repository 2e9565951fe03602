import type { PoiRatingSummary } from '@saltbush/core/api/pois';
import { formatCount } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Stars } from './Stars';

export function RatingSummary({
  summary: { ratingAvg, ratingCount, ratingDistribution },
}: {
  summary: PoiRatingSummary;
}): ReactElement {
  const rows = ratingDistribution.map((count, index) => ({ rating: index + 1, count })).reverse();
  return (
    <Card padding="lg">
      <Row gap="xl">
        <Column align="center">
          <Text variant="hero">{ratingAvg.toFixed(1)}</Text>
          <Stars rating={ratingAvg} />
          <Text variant="small" color="textSecondary">
            {formatCount(ratingCount, 'review')}
          </Text>
        </Column>
        <Column fill gap="xs">
          {rows.map(({ rating, count }) => (
            <Row key={rating} gap="sm">
              <Text variant="captionStrong" color="textSecondary" aria-hidden>
                {rating}
              </Text>
              <Column fill>
                <ProgressBar
                  label={`${formatCount(rating, 'star')}: ${formatCount(count, 'review')}`}
                  progress={count / ratingCount}
                  color="star"
                  height={8}
                />
              </Column>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}
