import type { LatLon } from '@saltbush/core/api/common';
import type { SearchNotice, SearchResult } from '@saltbush/core/api/search';
import { formatNameWithState } from '@saltbush/core/search/labels';
import type { ReactElement } from 'react';
import { ResultGroup } from '../../components/search/ResultGroup';
import { Column } from '../../components/ui/Layout';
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

interface Props {
  outcome: SearchOutcome;
  sections: ResultSection[];
  isWaitingForServer: boolean;
  position: LatLon | null;
  /** Set while the search is centred on the map's area. */
  mapCenter: LatLon | null;
  onSelect: (result: SearchResult) => void;
  onSuggestion: (text: string) => void;
}

function NoResults({ outcome: { response, isFromDevice }, onSuggestion }: Props): ReactElement {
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
  const advice = response.near
    ? 'Check the spelling, or search without the town.'
    : 'Check the spelling, or try fewer words.';
  const message = isFromDevice ? `Nothing in your downloaded maps matches. ${advice}` : advice;
  return <StatePanel icon="search-outline" tone="neutral" title="No matches" message={message} />;
}

export function SearchResults(props: Props): ReactElement {
  const { outcome, sections, isWaitingForServer, position, mapCenter, onSelect } = props;
  const { near, notice } = outcome.response;
  if (sections.length === 0)
    return outcome.isFromDevice && isWaitingForServer ? <SkeletonRows /> : <NoResults {...props} />;

  const originName = near ? formatNameWithState(near) : mapCenter && 'the centre of the map';
  return (
    <Column gap="lg">
      {notice && notice.code !== 'invalid_words' && notice.code !== 'possible_words' && (
        <Notice tone="warning" message={notice.message} />
      )}
      {originName && (
        <Text variant="small" color="textSecondary">{`Straight-line distances from ${originName}`}</Text>
      )}
      {sections.map(({ title, results }, index) => (
        <ResultGroup
          key={`${title}:${outcome.request.q}`}
          title={title}
          results={results}
          origin={near ?? mapCenter ?? position}
          previewCount={sections.length > 1 ? PREVIEW_COUNTS[index === 0 ? 'first' : 'other'] : undefined}
          onSelect={onSelect}
        />
      ))}
    </Column>
  );
}
