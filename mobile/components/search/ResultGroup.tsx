import type { LatLon } from '@saltbush/core/api/common';
import type { SearchResult } from '@saltbush/core/api/search';
import { formatCompassPoint, formatDistance } from '@saltbush/core/format/units';
import { measureBearingDeg, measureDistanceM } from '@saltbush/core/geo/distance';
import { describeResult } from '@saltbush/core/search/labels';
import { type ReactElement, useState } from 'react';
import type { ButtonProps } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ResultIcon } from './ResultIcon';

const ROW_HEIGHT = 72;
const MIN_DIRECTION_DISTANCE_M = 20;

function DistanceLabel({ from, to }: { from: LatLon; to: LatLon }): ReactElement {
  const distanceM = measureDistanceM(from, to);
  const hasDirection = distanceM >= MIN_DIRECTION_DISTANCE_M;
  return (
    <Column align="flex-end">
      <Text variant="smallStrong" color="textSecondary">
        {hasDirection ? formatDistance(distanceM) : 'Here'}
      </Text>
      {hasDirection && (
        <Text variant="caption" color="textTertiary">
          {formatCompassPoint(measureBearingDeg(from, to))}
        </Text>
      )}
    </Column>
  );
}

interface Props {
  title: string;
  results: readonly SearchResult[];
  /** Straight-line distances are measured from here. */
  origin: LatLon | null;
  /** How many rows show before "Show more". */
  previewCount?: number;
  action?: ButtonProps;
  onSelect: (result: SearchResult) => void;
}

export function ResultGroup({
  title,
  results,
  origin,
  previewCount = Infinity,
  action,
  onSelect,
}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleResults = isExpanded ? results : results.slice(0, previewCount);
  const expandAction = {
    label: 'Show more',
    accessibilityLabel: `Show more ${title.toLowerCase()}`,
    onPress: () => setIsExpanded(true),
  };
  return (
    <Section title={title} action={visibleResults.length < results.length ? expandAction : action}>
      <RowGroup>
        {visibleResults.map((result) => (
          <ListRow
            key={result.id}
            title={result.name}
            subtitle={describeResult(result)}
            leading={<ResultIcon result={result} />}
            trailing={origin && <DistanceLabel from={origin} to={result} />}
            minHeight={ROW_HEIGHT}
            onPress={() => onSelect(result)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
