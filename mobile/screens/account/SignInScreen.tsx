import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CodeForm } from '../../components/auth/CodeForm';
import { EmailForm } from '../../components/auth/EmailForm';
import { BrandMark } from '../../components/ui/BrandMark';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { useSession } from '../../lib/auth/use-session';
import { playHaptic } from '../../lib/feedback/haptics';
import { useGoBack } from '../../lib/navigation/use-go-back';

export function SignInScreen(): ReactElement {
  const goBack = useGoBack();
  const { lastUser } = useSession();
  const { isOnline } = useConnectivity();
  const [{ email, isCodeSent }, setProgress] = useState({ email: lastUser?.email ?? '', isCodeSent: false });

  return (
    <Screen title="Sign in">
      <Column gap="xl" style={styles.form}>
        <Row gap="lg">
          <BrandMark size={64} />
          <Column fill>
            <Text variant="heading">{isCodeSent ? 'Check your email' : 'Keep every trip safe'}</Text>
            <Text variant="small" color="textSecondary">
              {isCodeSent
                ? `We sent a code to ${email}.`
                : 'Back up your trips, plan on a bigger screen, and share where you’ve been.'}
            </Text>
          </Column>
        </Row>
        {!isOnline && (
          <Notice
            icon="cloud-offline-outline"
            message="Signing in needs a connection. Maps and recording work without it."
          />
        )}
        {isCodeSent && lastUser && lastUser.email !== email && (
          <Notice
            tone="warning"
            message={`The trips of ${lastUser.email} stay on this device, hidden until that account signs in again.`}
          />
        )}
        {isCodeSent ? (
          <CodeForm
            email={email}
            onChangeEmail={() => setProgress({ email, isCodeSent: false })}
            onSignedIn={() => {
              playHaptic('success');
              goBack();
            }}
          />
        ) : (
          <EmailForm
            initialEmail={email}
            onCodeSent={(sentTo) => setProgress({ email: sentTo, isCodeSent: true })}
          />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { width: '100%', maxWidth: 460, alignSelf: 'center' } });
