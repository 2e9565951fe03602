import type { LatLon } from '@saltbush/core/api/common';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '../ui/ListRow';

/** A `kind` that is not a POI's falls back to a campsite. */
export function AddPlaceRow({
  point: { lat, lon },
  name,
  kind,
}: {
  point: LatLon;
  name?: string;
  kind?: string;
}): ReactElement {
  const router = useRouter();
  return (
    <ListRow
      title="Add a place here"
      subtitle="Put a missing camp, fuel stop or tap on everyone’s map"
      onPress={() => router.push({ pathname: '/add-place', params: { lat, lon, name, kind } })}
    />
  );
}
