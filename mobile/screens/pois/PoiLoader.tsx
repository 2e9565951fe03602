import type { Poi } from '@saltbush/core/api/pois';
import type { ReactElement } from 'react';
import { PoiErrorPanel } from '../../components/pois/PoiErrorPanel';
import { Screen } from '../../components/ui/Screen';
import { Skeleton, SkeletonRows } from '../../components/ui/Skeleton';
import { usePoi } from '../../lib/pois/queries';
import { RADII } from '../../lib/theme/tokens';

/** The loading and error states of every screen that is about one POI. */
export function PoiLoader({
  poiId,
  children,
}: {
  poiId: string;
  children: (poi: Poi) => ReactElement;
}): ReactElement {
  const query = usePoi(poiId);
  if (query.data) return children(query.data);
  return (
    <Screen title="Place">
      {query.error ? (
        <PoiErrorPanel query={query} />
      ) : (
        <>
          <Skeleton height={240} radius={RADII.sheet} />
          <SkeletonRows />
        </>
      )}
    </Screen>
  );
}
