import type { ReactElement } from 'react';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const BENEFITS = [
  { icon: 'cloud-download-outline', text: 'Download them and travel with no signal' },
  { icon: 'phone-portrait-outline', text: '12 months, on every device you sign in to' },
] as const;

export function SubscriptionIntro(): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="bodyStrong">Specialist maps for your next trip</Text>
      {BENEFITS.map(({ icon, text }) => (
        <Row key={icon} gap="md">
          <IconTile icon={icon} size={32} />
          <Column fill>
            <Text variant="small" color="textSecondary">
              {text}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
