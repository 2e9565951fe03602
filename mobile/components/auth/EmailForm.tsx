import { signInCodeRequestSchema } from '@saltbush/core/api/account';
import type { ReactElement } from 'react';
import { useRequestSignInCode } from '../../lib/auth/queries';
import { describeError } from '../../lib/feedback/errors';
import { useValidatedForm } from '../../lib/forms/use-validated-form';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Column } from '../ui/Layout';

export function EmailForm({
  initialEmail,
  onCodeSent,
}: {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}): ReactElement {
  const codeRequest = useRequestSignInCode();
  const { control, submitForm, setError } = useValidatedForm({
    schema: signInCodeRequestSchema,
    defaultValues: { email: initialEmail },
    onSubmit: (values): void =>
      codeRequest.mutate(values, {
        onSuccess: () => onCodeSent(values.email),
        onError: (error) => setError('email', { message: describeError(error) }),
      }),
  });
  return (
    <Column gap="lg">
      <FormField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        hint="We’ll email you a 6-digit code. New here? This creates your account."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button label="Email me a code" variant="filled" isBusy={codeRequest.isPending} onPress={submitForm} />
    </Column>
  );
}
