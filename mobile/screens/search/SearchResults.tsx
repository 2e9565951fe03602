import type { LatLon } from '@saltbush/core/api/common';
import type { SearchNotice, SearchResponse, SearchResult } from '@saltbush/core/api/search';
import { formatNameWithState } from '@saltbush/core/search/result-labels';
import type { ReactElement } from 'react';
import { ResultGroup } from '../../components/search/ResultGroup';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { StatePanel } from '../../components/ui/StatePanel';
import { Text } from '../../components/ui/Text';
import type { ResultSection } from '../../lib/search/result-sections';
import type { SearchOutcome } from '../../lib/search/use-search';

const PREVIEW_COUNTS = { first: 5, other: 3 };
const NOTICE_TITLES: Record<SearchNotice['code'], string> = {
  unknown_town: 'Town not found',
  invalid_coordinates: 'Check the coordinates',
  outside_australia: 'Check the coordinates',
  invalid_words: 'Address not found',
  possible_words: 'No matches',
  street_not_found: 'Street not found',
};
const COORDINATE_NOTICE_CODES: (SearchNotice['code'] | undefined)[] = [
  'invalid_coordinates',
  'outside_australia',
];

interface Props {
  outcome: SearchOutcome;
  sections: ResultSection[];
  isWaitingForServer: boolean;
  /** Set when the server failed to respond while online. */
  onRetry?: () => void;
  onShowOnMap?: () => void;
  position: LatLon | null;
  /** Set while the search is centred on the map's area. */
  mapCenter: LatLon | null;
  onSelect: (result: SearchResult) => void;
  onSuggestion: (text: string) => void;
}

function getHintText({ filters, kinds, near }: SearchResponse): string {
  if (filters.length > 0) return 'Turn off a filter to see more places.';
  if (kinds.length > 0) return 'None is mapped yet.';
  return near ? 'Check the spelling, or search without the town.' : 'Check the spelling, or try fewer words.';
}

function NoResults({ outcome: { response, isFromDevice }, onSuggestion, onRetry }: Props): ReactElement {
  // Coordinates are parsed alike on both sides. Anything else may be missing only from the downloads.
  if (onRetry && !COORDINATE_NOTICE_CODES.includes(response.notice?.code)) {
    return (
      <StatePanel
        icon="alert-circle-outline"
        tone="error"
        title="Search didn’t answer"
        message="Saltbush couldn’t run this search, and your downloaded maps have no match."
        action={{ label: 'Try again', variant: 'outlined', onPress: onRetry }}
      />
    );
  }
  if (response.notice) {
    const { code, message, suggestion } = response.notice;
    const action = suggestion
      ? { label: `Did you mean ${suggestion}?`, onPress: () => onSuggestion(suggestion) }
      : undefined;
    return (
      <StatePanel
        icon="help-circle-outline"
        tone="warning"
        title={NOTICE_TITLES[code]}
        message={message}
        action={action}
      />
    );
  }
  const advice = getHintText(response);
  const message = isFromDevice ? `Nothing in your downloaded maps matches. ${advice}` : advice;
  return <StatePanel icon="search-outline" tone="neutral" title="No matches" message={message} />;
}

export function SearchResults(props: Props): ReactElement {
  const { outcome, sections, isWaitingForServer, position, mapCenter, onSelect, onRetry, onShowOnMap } =
    props;
  const { near, notice } = outcome.response;
  if (sections.length === 0)
    return outcome.isFromDevice && isWaitingForServer ? <SkeletonRows /> : <NoResults {...props} />;

  const originName = near ? formatNameWithState(near) : mapCenter && 'the centre of the map';
  return (
    <Column gap="lg">
      {notice && notice.code !== 'invalid_words' && notice.code !== 'possible_words' && (
        <Notice tone="warning" message={notice.message} />
      )}
      {onRetry && (
        <Notice
          tone="warning"
          message="Search didn’t answer – showing downloaded results"
          action={{ label: 'Try again', onPress: onRetry }}
        />
      )}
      {outcome.isFromDevice && isWaitingForServer && (
        <Notice icon="time-outline" message="Still searching – showing downloaded results" />
      )}
      {(originName || onShowOnMap) && (
        <Row gap="md">
          <Column fill>
            {originName && (
              <Text
                variant="small"
                color="textSecondary"
              >{`Straight-line distances from ${originName}`}</Text>
            )}
          </Column>
          {onShowOnMap && (
            <Button label="Map" accessibilityLabel="Show on map" icon="map-outline" onPress={onShowOnMap} />
          )}
        </Row>
      )}
      {sections.map(({ title, description, results }, index) => (
        <ResultGroup
          key={`${title}:${outcome.request.q}`}
          title={title}
          description={description}
          results={results}
          origin={near ?? mapCenter ?? position}
          previewCount={sections.length > 1 ? PREVIEW_COUNTS[index === 0 ? 'first' : 'other'] : undefined}
          onSelect={onSelect}
        />
      ))}
    </Column>
  );
}
