import type { LatLon } from '@saltbush/core/api/common';
import type { SearchResult } from '@saltbush/core/api/search';
import { formatCompassPoint, formatDistance } from '@saltbush/core/format/units';
import { measureBearingDeg, measureDistanceM } from '@saltbush/core/geo/distance';
import { FILTER_LABELS } from '@saltbush/core/pois/filters';
import { describeResult } from '@saltbush/core/search/result-labels';
import { type ReactElement, useState } from 'react';
import { MAX_FONT_SCALES } from '../../lib/theme/tokens';
import type { ButtonProps } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { FILTER_ICONS } from './FilterChips';
import { ResultIcon } from './ResultIcon';

const ROW_HEIGHT = 72;
const MIN_DIRECTION_DISTANCE_M = 20;
const ICON_FACTS = ['toilets', 'water', 'showers', 'dogs', 'caravans'] as const;
const LABELLED_FACTS = [
  ['free', 'Free', 'Paid'],
  ['diesel', 'Diesel', 'No diesel'],
] as const;

function DistanceLabel({ from, to }: { from: LatLon; to: LatLon }): ReactElement {
  const distanceM = measureDistanceM(from, to);
  const hasDirection = distanceM >= MIN_DIRECTION_DISTANCE_M;
  return (
    <Column align="flex-end">
      <Text variant="smallStrong" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
        {hasDirection ? formatDistance(distanceM) : 'Here'}
      </Text>
      {hasDirection && (
        <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
          {formatCompassPoint(measureBearingDeg(from, to))}
        </Text>
      )}
    </Column>
  );
}

/** The known cost, rating and facilities of a POI. */
function ResultFacts({
  result: { facts = {}, ratingAvg, isClosed, kind },
}: {
  result: SearchResult;
}): ReactElement | null {
  if (isClosed)
    return (
      <Text variant="smallStrong" color="error">
        Closed for good
      </Text>
    );
  const facilities = ICON_FACTS.filter((fact) => facts[fact] && fact !== kind);
  const labels = LABELLED_FACTS.filter(([fact]) => facts[fact] !== undefined);
  if (facilities.length + labels.length === 0 && ratingAvg === undefined) return null;
  return (
    <Row wrap gap="sm" style={{ rowGap: 0, marginTop: 2 }}>
      {labels.map(([fact, yesLabel, noLabel]) => (
        <Text key={fact} variant="smallStrong" color={facts[fact] ? 'success' : 'textSecondary'}>
          {facts[fact] ? yesLabel : noLabel}
        </Text>
      ))}
      {ratingAvg !== undefined && (
        <Row role="img" aria-label={`Rated ${ratingAvg.toFixed(1)}`} style={{ gap: 2 }}>
          <Icon name="star" size={14} color="star" />
          <Text variant="smallStrong">{ratingAvg.toFixed(1)}</Text>
        </Row>
      )}
      {facilities.length > 0 && (
        <Row gap="xs" role="img" aria-label={facilities.map((fact) => FILTER_LABELS[fact]).join(', ')}>
          {facilities.map((fact) => (
            <Icon key={fact} name={FILTER_ICONS[fact]} size={17} color="textSecondary" />
          ))}
        </Row>
      )}
    </Row>
  );
}

interface Props {
  title: string;
  description?: string;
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
  description,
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
      {description ? (
        <Text variant="small" color="textSecondary">
          {description}
        </Text>
      ) : null}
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
          >
            <ResultFacts result={result} />
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}
