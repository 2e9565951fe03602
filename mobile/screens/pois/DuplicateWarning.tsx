import type { LatLon } from '@saltbush/core/api/common';
import { formatOffset } from '@saltbush/core/format/coordinates';
import { containsPoint, createBboxAround } from '@saltbush/core/geo/bbox';
import { CAMP_KINDS } from '@saltbush/core/pois/kinds';
import { getCategoryPhrase } from '@saltbush/core/search/categories';
import { useRouter } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { Notice } from '../../components/ui/Notice';
import { listPendingPois } from '../../lib/pois/own-edits';
import { useOwnEdits } from '../../lib/pois/queries';
import { useSearch } from '../../lib/search/use-search';

const DUPLICATE_RADIUS_M = 500;

function listSimilarKinds(kind: string): readonly string[] {
  return CAMP_KINDS.includes(kind) ? CAMP_KINDS : [kind];
}

/** Names the nearest POI of the same kind, or the traveller's own pending one. `position` must be memoised. */
export function DuplicateWarning({
  kind,
  position,
}: {
  kind: string;
  position: LatLon;
}): ReactElement | null {
  const router = useRouter();
  const request = useMemo(
    () => ({
      q: getCategoryPhrase(listSimilarKinds(kind)) ?? '',
      bbox: createBboxAround(position, DUPLICATE_RADIUS_M),
    }),
    [kind, position],
  );
  const mappedPois = useSearch(request).data?.response.pois ?? [];
  const ownPois = listPendingPois(useOwnEdits());
  const duplicate = [...mappedPois, ...ownPois].find(
    (poi) => listSimilarKinds(kind).includes(poi.kind) && containsPoint(request.bbox, poi),
  );
  if (!duplicate) return null;
  return (
    <Notice
      tone="warning"
      title="Already on the map?"
      message={`${duplicate.name} is ${formatOffset(position, duplicate)} of here.`}
      action={{ label: 'View it', onPress: () => router.push(`/pois/${duplicate.id}`) }}
    />
  );
}
