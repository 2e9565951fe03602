import type { LatLon } from '@saltbush/core/api/common';
import { formatDmsCoordinates, formatGridReference, WORDS_LABEL } from '@saltbush/core/format/coordinates';
import { formatDecimalCoordinates } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import { Card, RowGroup } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Layout';
import { Skeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import type { ThreeWordsState } from '../../lib/words/use-three-words';

/** Large enough to read out over a radio. */
export function CoordinatesCard({ point }: { point: LatLon }): ReactElement {
  const decimals = formatDecimalCoordinates(point).split(', ');
  const sexagesimals = formatDmsCoordinates(point);
  return (
    <RowGroup>
      {['Latitude', 'Longitude'].map((label, index) => (
        <Column key={label} padding="lg" role="group" aria-label={label}>
          <Row justify="space-between" gap="sm" wrap>
            <Text variant="overline" color="textSecondary">
              {label}
            </Text>
            <Text variant="heading" color="textSecondary" selectable>
              {sexagesimals[index]}
            </Text>
          </Row>
          <Text variant="hero" selectable>
            {decimals[index]}
          </Text>
        </Column>
      ))}
      <Row padding="lg" justify="space-between" gap="sm" wrap role="group" aria-label="Grid reference">
        <Text variant="overline" color="textSecondary">
          Grid (MGA)
        </Text>
        <Text variant="heading" selectable>
          {formatGridReference(point)}
        </Text>
      </Row>
    </RowGroup>
  );
}

export function WordsCard({
  threeWords,
  isLoading,
  isOnline,
}: ThreeWordsState & { isOnline: boolean }): ReactElement {
  const unavailableText = isOnline ? 'Not available right now.' : 'These need a connection.';
  return (
    <Card padding="lg" gap="xs" role="group" aria-label={WORDS_LABEL}>
      <Text variant="overline" color="textSecondary">
        {WORDS_LABEL}
      </Text>
      {threeWords ? (
        <Text variant="title" color="accentText" selectable>
          {threeWords}
        </Text>
      ) : (
        isLoading && <Skeleton width="70%" height={34} />
      )}
      <Text variant="small" color="textSecondary">
        {threeWords || isLoading
          ? 'These work only in Saltbush. Give emergency services the coordinates.'
          : `${unavailableText} Use the coordinates above.`}
      </Text>
    </Card>
  );
}
