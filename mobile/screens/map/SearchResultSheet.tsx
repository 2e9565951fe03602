import type { SearchResult } from '@saltbush/core/api/search';
import { describeResult } from '@saltbush/core/search/result-labels';
import { createStopFromResult } from '@saltbush/core/search/result-stop';
import type { ReactElement } from 'react';
import { ResultIcon } from '../../components/search/ResultIcon';
import { Notice } from '../../components/ui/Notice';
import { PointSheet } from './PointSheet';
import { TrackSheet } from './TrackSheet';

export function SearchResultSheet({
  result,
  onClose,
}: {
  result: SearchResult;
  onClose: () => void;
}): ReactElement {
  if (result.group === 'tracks')
    return (
      <TrackSheet
        id={result.id}
        point={{ lat: result.lat, lon: result.lon }}
        wholeLengthM={(result.trackIds?.length ?? 0) > 1 ? result.lengthM : undefined}
        onClose={onClose}
      />
    );
  return (
    <PointSheet
      title={result.name}
      description={describeResult(result)}
      leading={<ResultIcon result={result} />}
      stop={createStopFromResult(result)}
      waypointName={result.name}
      onClose={onClose}
    >
      {result.isApproximate && (
        <Notice message="This house number isn’t mapped, so the pin is an estimate on its street." />
      )}
    </PointSheet>
  );
}
