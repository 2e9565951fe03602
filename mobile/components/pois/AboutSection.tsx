import type { PoiDetails } from '@saltbush/core/api/pois';
import { describeAccessRoad } from '@saltbush/core/pois/access-road';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useRuntime } from '../../lib/runtime/context';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { POI_CATEGORY_ICONS } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function AboutSection({ poi }: { poi: PoiDetails }): ReactElement {
  const { description, accessRoad, charge, openingHours, phone, website, operator, parkName } = poi;
  const { feedback } = useRuntime();
  const openUrl = (url: string): void =>
    void Linking.openURL(url).catch(() =>
      feedback.showToast({ message: 'No app on this device can open that.', tone: 'error' }),
    );
  return (
    <Section title="About">
      <RowGroup>
        <Column padding="lg">
          <Text>{description}</Text>
        </Column>
        {parkName && (
          <ListRow
            icon={POI_CATEGORY_ICONS.national_park}
            tone="neutral"
            title={`In ${parkName}`}
            subtitle="Its rules on dogs, fires and bookings apply"
          />
        )}
        {accessRoad && (
          <ListRow icon={{ material: 'road-variant' }} tone="neutral" {...describeAccessRoad(accessRoad)} />
        )}
        {charge && <ListRow icon="pricetag-outline" tone="neutral" title={charge} subtitle="Fees" />}
        {openingHours && (
          <ListRow icon="time-outline" tone="neutral" title="Hours">
            <Text variant="small" color="textSecondary">
              {openingHours}
            </Text>
          </ListRow>
        )}
        {operator && <ListRow icon="business-outline" tone="neutral" title={operator} subtitle="Operator" />}
        {phone && (
          <ListRow
            icon="call-outline"
            title={phone}
            subtitle="Phone"
            onPress={() => openUrl(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`)}
          />
        )}
        {website && (
          <ListRow
            icon="globe-outline"
            title={website.replace(/^https?:\/\/(www\.)?([^/]+).*/i, '$2')}
            subtitle="Website"
            trailing={<Icon name="open-outline" size={18} color="textTertiary" />}
            onPress={() => openUrl(website)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
