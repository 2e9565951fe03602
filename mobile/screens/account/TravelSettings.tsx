import { formatInteger } from '@saltbush/core/format/units';
import { type ReactElement, useState } from 'react';
import { FuelRangeDialog } from '../../components/profile/FuelRangeDialog';
import { PrivacyZonesDialog } from '../../components/sharing/PrivacyZonesDialog';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useSession } from '../../lib/auth/use-session';
import { useProfile } from '../../lib/profile/use-profile';
import { HomePicker } from '../profile/HomePicker';

export function TravelSettings(): ReactElement {
  const { home, fuelRangeKm } = useProfile().profile;
  const { user } = useSession();
  const [editedField, setEditedField] = useState<'home' | 'privacyZones' | 'fuelRange' | null>(null);
  const closeEditor = (): void => setEditedField(null);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="home-outline"
          title="Home"
          subtitle={home?.label ?? 'Where your routes start'}
          onPress={() => setEditedField('home')}
        />
        {user && (
          <ListRow
            icon="shield-checkmark-outline"
            title="Privacy zones"
            subtitle="Places your shared trips leave out"
            onPress={() => setEditedField('privacyZones')}
          />
        )}
        <ListRow
          icon={{ material: 'gas-station-outline' }}
          title="Fuel range"
          subtitle={fuelRangeKm ? `${formatInteger(fuelRangeKm)} km` : 'For warnings about long gaps'}
          onPress={() => setEditedField('fuelRange')}
        />
      </RowGroup>
      {editedField === 'home' && <HomePicker onClose={closeEditor} />}
      {editedField === 'privacyZones' && <PrivacyZonesDialog onClose={closeEditor} />}
      {editedField === 'fuelRange' && <FuelRangeDialog onClose={closeEditor} />}
    </>
  );
}
