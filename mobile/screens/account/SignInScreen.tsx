import { CODE_LIFETIME_MINUTES } from '@saltbush/core/api/account';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { ClaimQuestions } from '../../components/auth/ClaimQuestions';
import { CodeForm } from '../../components/auth/CodeForm';
import { EmailForm } from '../../components/auth/EmailForm';
import { BrandMark } from '../../components/ui/BrandMark';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import type { PendingSignIn } from '../../lib/auth/queries';
import { useRuntime } from '../../lib/runtime/context';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { useSession } from '../../lib/auth/use-session';
import { playHaptic } from '../../lib/feedback/haptics';
import { useGoBack } from '../../lib/navigation/use-go-back';
import type { Setting } from '../../lib/settings/settings';
import { useSetting } from '../../lib/settings/use-setting';
import { LegalLinks } from '../about/LegalLinks';

/** Stored, because a phone can reload the app while the traveller reads the email. */
const CODE_REQUEST_SETTING: Setting<{ email: string; expiresAtMs: number } | null> = {
  key: 'signInCodeRequest',
  scope: 'device',
  schema: z.object({ email: z.string(), expiresAtMs: z.number() }).nullable(),
  defaultValue: null,
};

interface StepsProps {
  /** The address that an unexpired code was sent to. */
  storedRecipient: string | null;
  onRecipientChange: (email: string | null) => void;
}

function SignInSteps({ storedRecipient, onRecipientChange }: StepsProps): ReactElement {
  const goBack = useGoBack();
  const { lastUser } = useSession();
  const { isOnline } = useConnectivity();
  const [progress, setProgress] = useState<{ email: string; isCodeSent: boolean }>();
  const { email, isCodeSent } = progress ?? {
    email: storedRecipient ?? lastUser?.email ?? '',
    isCodeSent: storedRecipient !== null,
  };
  const [pendingSignIn, setPendingSignIn] = useState<PendingSignIn | null>(null);

  function changeRecipient(recipient: string | null): void {
    setProgress({ email: recipient ?? email, isCodeSent: recipient !== null });
    onRecipientChange(recipient);
  }
  function handleSignedIn(): void {
    playHaptic('success');
    goBack();
  }
  function handleVerified(result: PendingSignIn | null): void {
    setProgress({ email, isCodeSent });
    onRecipientChange(null);
    if (result) setPendingSignIn(result);
    else handleSignedIn();
  }

  if (pendingSignIn) return <ClaimQuestions {...pendingSignIn} onSignedIn={handleSignedIn} />;
  return (
    <>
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
        <CodeForm email={email} onChangeEmail={() => changeRecipient(null)} onVerified={handleVerified} />
      ) : (
        <EmailForm initialEmail={email} onCodeSent={changeRecipient} />
      )}
    </>
  );
}

export function SignInScreen(): ReactElement {
  const { getTimeMs } = useRuntime().services;
  const { value: codeRequest, isLoaded, updateValue } = useSetting(CODE_REQUEST_SETTING);
  const saveRecipient = (email: string | null): void =>
    updateValue(() => (email ? { email, expiresAtMs: getTimeMs() + CODE_LIFETIME_MINUTES * 60_000 } : null));
  return (
    <Screen title="Sign in">
      <Column gap="xl" style={styles.form}>
        {isLoaded && (
          <SignInSteps
            storedRecipient={codeRequest && codeRequest.expiresAtMs > getTimeMs() ? codeRequest.email : null}
            onRecipientChange={saveRecipient}
          />
        )}
        <Column>
          <Text variant="small" color="textSecondary" align="center">
            By signing in you agree to the terms.
          </Text>
          <LegalLinks />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { width: '100%', maxWidth: 460, alignSelf: 'center' } });
