import { CODE_LIFETIME_MINUTES, signInVerifyRequestSchema } from '@saltbush/core/api/account';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type PendingSignIn, useRequestSignInCode, useVerifySignInCode } from '../../lib/auth/queries';
import { describeError } from '../../lib/feedback/errors';
import { useValidatedForm } from '../../lib/forms/use-validated-form';
import { useRuntime } from '../../lib/runtime/context';
import { FONT_FAMILIES, SIZES, TYPOGRAPHY } from '../../lib/theme/tokens';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Column, Row } from '../ui/Layout';

interface Props {
  email: string;
  onChangeEmail: () => void;
  /** Receives null when the session has started. */
  onVerified: (pendingSignIn: PendingSignIn | null) => void;
}

export function CodeForm({ email, onChangeEmail, onVerified }: Props): ReactElement {
  const { feedback } = useRuntime();
  const verification = useVerifySignInCode();
  const codeRequest = useRequestSignInCode();
  const { control, submitForm, setError, reset } = useValidatedForm({
    schema: signInVerifyRequestSchema,
    defaultValues: { email, code: '' },
    onSubmit: (values): void => verification.mutate(values, { onSuccess: onVerified, onError: showError }),
  });

  function showError(error: Error): void {
    setError('code', { message: describeError(error) });
  }

  function requestNewCode(): void {
    codeRequest.mutate(
      { email },
      {
        onError: showError,
        onSuccess() {
          reset();
          feedback.showToast({ message: 'New code sent', tone: 'success' });
        },
      },
    );
  }

  return (
    <Column gap="lg">
      <FormField
        control={control}
        name="code"
        label="6-digit code"
        hint={`It expires in ${CODE_LIFETIME_MINUTES} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitForm}
        style={styles.code}
      />
      <Button label="Sign in" variant="filled" isBusy={verification.isPending} onPress={submitForm} />
      <Row justify="space-between" wrap>
        <Button
          label="Send a new code"
          variant="text"
          isBusy={codeRequest.isPending}
          onPress={requestNewCode}
        />
        <Button label="Change email" variant="text" onPress={onChangeEmail} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: SIZES.drivingTarget,
    fontFamily: FONT_FAMILIES.condensedBold,
    fontSize: TYPOGRAPHY.title.fontSize,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
