import type { HomeZone, ZoneTrip } from '@saltbush/core/api/sharing';
import { formatCount, formatDecimalCoordinates } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import { useProfile } from '../../lib/profile/use-profile';
import { useRuntime } from '../../lib/runtime/context';
import { useNearestTown } from '../../lib/search/use-nearest-town';
import { useHomeZones, useSetZoneEnabled } from '../../lib/sharing/queries';
import { PagedRows } from '../routing/PagedRows';
import { Dialog } from '../ui/Dialog';
import { QueryContent } from '../ui/QueryContent';
import { SkeletonRows } from '../ui/Skeleton';
import { StatePanel } from '../ui/StatePanel';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

function describeEffects({ isCurrent }: HomeZone, trips: ZoneTrip[]): string {
  const linkEffect =
    trips.length > 0
      ? [
          `What this zone hides will show in ${formatCount(trips.length, 'link')}:`,
          ...trips.map(({ name }) => `• ${name}`),
        ].join('\n')
      : 'It hides nothing in your links today.';
  return `${linkEffect}\n\nAnything you share from there later shows too.${isCurrent ? ' Your Home is also removed.' : ''}`;
}

function ZoneRow({ zone }: { zone: HomeZone }): ReactElement {
  const { feedback } = useRuntime();
  const town = useNearestTown(zone);
  const { home } = useProfile().profile;
  const { mutate: setEnabled, isPending } = useSetZoneEnabled(zone, (trips) =>
    feedback.requestConfirmation({
      title: 'Switch off this zone?',
      message: describeEffects(zone, trips),
      confirmLabel: 'Switch off',
      isDestructive: true,
    }),
  );
  return (
    <SwitchRow
      icon={zone.isCurrent ? 'home-outline' : 'time-outline'}
      title={zone.isCurrent ? 'Home' : `Former Home${town ? ` near ${town.name}` : ''}`}
      subtitle={zone.isCurrent && home ? home.label : `Around ${formatDecimalCoordinates(zone)}`}
      value={zone.isEnabled}
      disabled={isPending}
      onValueChange={setEnabled}
    />
  );
}

export function PrivacyZonesDialog({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Dialog title="Privacy zones" onClose={onClose}>
      <QueryContent query={useHomeZones()} placeholder={<SkeletonRows rowCount={2} />}>
        {(zones) =>
          zones.length > 0 ? (
            <>
              <Text color="textSecondary">
                Your shared trips leave out everything within 1 km of these places.
              </Text>
              <PagedRows
                items={zones}
                itemsLabel="zones"
                renderRow={(zone) => <ZoneRow key={zone.id} zone={zone} />}
              />
            </>
          ) : (
            <StatePanel
              icon="eye-off-outline"
              title="No zones yet"
              message="Set your Home, and your shared trips leave out everything within 1 km of it."
            />
          )
        }
      </QueryContent>
    </Dialog>
  );
}
