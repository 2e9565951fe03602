import { formatVehicleSpecifications, formatVehicleType } from '@saltbush/core/roads/vehicle-text';
import { type ReactElement, useState } from 'react';
import { getVehicleIcon, VehicleDialog } from '../../components/profile/VehicleDialog';
import { PrivacyZonesDialog } from '../../components/sharing/PrivacyZonesDialog';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useSession } from '../../lib/auth/use-session';
import { useProfile } from '../../lib/profile/use-profile';
import { HomePicker } from '../profile/HomePicker';

export function TravelSettings(): ReactElement {
  const { profile } = useProfile();
  const vehicleSummary = [formatVehicleType(profile) ?? profile.vehicle, formatVehicleSpecifications(profile)]
    .filter(Boolean)
    .join(' · ');
  const { user } = useSession();
  const [editedField, setEditedField] = useState<'home' | 'privacyZones' | 'vehicle' | null>(null);
  const closeEditor = (): void => setEditedField(null);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="home-outline"
          title="Home"
          subtitle={profile.home?.label ?? 'Where your routes start'}
          onPress={() => setEditedField('home')}
        />
        {user && (
          <ListRow
            icon="eye-off-outline"
            title="Privacy zones"
            subtitle="Places your shared trips leave out"
            onPress={() => setEditedField('privacyZones')}
          />
        )}
        <ListRow
          icon={getVehicleIcon(profile)}
          title="My vehicle"
          subtitle={vehicleSummary || 'For routes that fit it, and fuel warnings'}
          onPress={() => setEditedField('vehicle')}
        />
      </RowGroup>
      {editedField === 'home' && <HomePicker onClose={closeEditor} />}
      {editedField === 'privacyZones' && <PrivacyZonesDialog onClose={closeEditor} />}
      {editedField === 'vehicle' && <VehicleDialog onClose={closeEditor} />}
    </>
  );
}
