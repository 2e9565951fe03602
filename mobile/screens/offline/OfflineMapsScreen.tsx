import type { NamedArea } from '@saltbush/core/api/offline';
import type { OfflineRegion } from '@saltbush/core/offline/region';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { NamedAreaRows } from '../../components/offline/NamedAreaRows';
import { StorageCard } from '../../components/offline/StorageCard';
import { Button } from '../../components/ui/Button';
import { Card, RowGroup } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { StatePanel } from '../../components/ui/StatePanel';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { useOpenAreaPicker } from '../../lib/offline/chosen-area';
import { getDownloadQueue } from '../../lib/offline/download-queue';
import { useNamedAreas } from '../../lib/offline/use-named-areas';
import { type RegionListing, useRegions } from '../../lib/offline/use-regions';
import { useRuntime } from '../../lib/runtime/context';
import { BackboneSection } from './BackboneSection';
import { HiddenRegionsCard } from './HiddenRegionsCard';
import { RegionRow } from './RegionRow';

const SUGGESTION_COUNT = 4;

function SuggestedAreas({
  regions,
  onSelect,
}: {
  regions: readonly OfflineRegion[];
  onSelect: (area: NamedArea) => void;
}): ReactElement | null {
  const { data = [] } = useNamedAreas('', useCurrentLocation().fix);
  const requestedCells = new Set(regions.flatMap(({ cells }) => cells));
  const areas = data
    .filter(({ cells }) => cells.some((cell) => !requestedCells.has(cell)))
    .slice(0, SUGGESTION_COUNT);
  if (areas.length === 0) return null;
  return (
    <Section title="Suggested areas">
      <NamedAreaRows areas={areas} onSelect={onSelect} />
    </Section>
  );
}

function RegionList({ regions }: { regions: readonly RegionListing[] }): ReactElement {
  if (regions.length === 0) {
    return (
      <Card>
        <StatePanel
          icon="cloud-download-outline"
          title="No maps downloaded"
          message="Download where you’re heading while you still have signal."
        />
      </Card>
    );
  }
  return (
    <Section title="Your maps">
      <RowGroup>
        {regions.map((region) => (
          <RegionRow key={region.id} region={region} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function OfflineMapsScreen(): ReactElement {
  const runtime = useRuntime();
  const openPicker = useOpenAreaPicker();
  const isStorageFull = useStore(getDownloadQueue(runtime).store, (state) => state.isStorageFull);
  const { isOnline } = useConnectivity();
  const regions = useRegions();

  return (
    <Screen
      title="Offline Maps"
      isTab
      footer={<Button variant="filled" icon="add" label="Download an area" onPress={() => openPicker()} />}
    >
      <StorageCard />
      {isStorageFull && (
        <Notice
          tone="error"
          title="This device is out of storage"
          message="Downloads carry on once you free some space."
        />
      )}
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          message="You’re offline. Downloads carry on when you’re back in range."
        />
      )}
      {regions.hiddenGroups.map((group) => (
        <HiddenRegionsCard key={group.productId} group={group} />
      ))}
      <QueryContent query={regions}>
        {(listings) => (
          <>
            <RegionList regions={listings} />
            {listings.length + regions.hiddenGroups.length > 0 && <BackboneSection />}
            {isOnline && <SuggestedAreas regions={listings} onSelect={(area) => openPicker({ area })} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
