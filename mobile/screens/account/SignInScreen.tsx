import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ClaimQuestions } from '../../components/auth/ClaimQuestions';
import { CodeForm } from '../../components/auth/CodeForm';
import { EmailForm } from '../../components/auth/EmailForm';
import { BrandMark } from '../../components/ui/BrandMark';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { type PendingSignIn, useCodeRecipient, useDiscardSignInCode } from '../../lib/auth/queries';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { useSession } from '../../lib/auth/use-session';
import { playHaptic } from '../../lib/feedback/haptics';
import { useGoBack } from '../../lib/navigation/use-go-back';
import { LegalLinks } from '../about/LegalLinks';

function SignInSteps({ codeRecipient }: { codeRecipient: string | null }): ReactElement {
  const goBack = useGoBack();
  const { lastUser } = useSession();
  const { isOnline } = useConnectivity();
  const { mutate: discardCode } = useDiscardSignInCode();
  const [{ email, isCodeSent }, setProgress] = useState({
    email: codeRecipient ?? lastUser?.email ?? '',
    isCodeSent: codeRecipient !== null,
  });
  const [pendingSignIn, setPendingSignIn] = useState<PendingSignIn | null>(null);

  function changeEmail(): void {
    discardCode();
    setProgress({ email, isCodeSent: false });
  }
  function handleSignedIn(): void {
    playHaptic('success');
    goBack();
  }
  function handleVerified(result: PendingSignIn | null): void {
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
        <CodeForm email={email} onChangeEmail={changeEmail} onVerified={handleVerified} />
      ) : (
        <EmailForm
          initialEmail={email}
          onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
        />
      )}
    </>
  );
}

export function SignInScreen(): ReactElement {
  return (
    <Screen title="Sign in">
      <Column gap="xl" style={styles.form}>
        <QueryContent query={useCodeRecipient()} placeholder={<SkeletonRows rowCount={3} />}>
          {(codeRecipient) => <SignInSteps codeRecipient={codeRecipient} />}
        </QueryContent>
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
