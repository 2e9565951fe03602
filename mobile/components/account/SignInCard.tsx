import type { ReactElement } from 'react';
import { BrandMark } from '../ui/BrandMark';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function SignInCard({
  hasExpired,
  onSignIn,
}: {
  hasExpired: boolean;
  onSignIn: () => void;
}): ReactElement {
  return (
    <Card padding="lg" gap="lg">
      <Row gap="lg">
        <BrandMark size={64} />
        <Column fill>
          <Text variant="heading">{hasExpired ? 'You’ve been signed out' : 'Travelling signed out'}</Text>
          <Text variant="small" color="textSecondary">
            {hasExpired
              ? 'Your trips are still on this device. Sign in to keep them backed up.'
              : 'Sign in to back up your trips, share them and write reviews.'}
          </Text>
        </Column>
      </Row>
      <Button label="Sign in" variant="filled" onPress={onSignIn} />
    </Card>
  );
}
