import type { ReactElement } from 'react';
import { NetworkError } from '../../lib/api/errors';
import type { PoiQuery } from '../../lib/pois/queries';
import { isPermanentError } from '../../lib/submissions/permanent-error';
import { ErrorPanel, StatePanel } from '../ui/StatePanel';

export function PoiErrorPanel({ query: { error, refetch } }: { query: PoiQuery }): ReactElement {
  if (error instanceof NetworkError) {
    return (
      <StatePanel
        icon="cloud-offline-outline"
        tone="neutral"
        title="This place isn’t downloaded"
        message="Connect to see it, and download its area to keep it for offline."
        action={{ label: 'Try again', variant: 'outlined', onPress: refetch }}
      />
    );
  }
  return isPermanentError(error) ? (
    <StatePanel
      icon="location-outline"
      tone="neutral"
      title="Place not found"
      message="It may have been removed from the map. Try searching for its name."
    />
  ) : (
    <ErrorPanel error={error} onRetry={refetch} />
  );
}
