import type { ReactElement } from 'react';
import { useSession } from '../../lib/auth/use-session';
import { BrandMark } from '../ui/BrandMark';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { SessionNotice } from './SessionNotice';

export function SignInCard({ onSignIn }: { onSignIn: () => void }): ReactElement {
  const { hasExpired, lastUser, deletionState } = useSession();
  if (deletionState === 'reported') return <SessionNotice />;
  return (
    <Card padding="lg" gap="lg">
      <Row gap="lg">
        <BrandMark size={64} />
        <Column fill>
          <Text variant="heading">{hasExpired ? 'Your session has ended' : 'Travelling signed out'}</Text>
          <Text variant="small" color="textSecondary">
            {hasExpired
              ? `Everything still works, but nothing is backed up to ${lastUser?.email} for now.`
              : 'Sign in to back up your trips, share them and write reviews.'}
          </Text>
        </Column>
      </Row>
      {deletionState === 'requested' && (
        <Notice
          icon="time-outline"
          title="Deleting your account"
          message="It’s off this device. Keep the app installed until it has signal to finish."
        />
      )}
      <Button label={hasExpired ? 'Sign in again' : 'Sign in'} variant="filled" onPress={onSignIn} />
    </Card>
  );
}
