import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { type FieldValues, useForm, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { trackAction, useSubmissionGuard } from './use-submission-guard';

interface Options<Input extends FieldValues, Output extends FieldValues> extends Omit<
  UseFormProps<Input, unknown, Output>,
  'resolver'
> {
  schema: z.ZodType<Output, Input>;
  /**
   * `changes` holds only the top-level fields that were edited in this form. A form that edits a stored
   * record writes those and not `values`, because sync can change the other fields while it is open.
   */
  onSubmit: (values: Output, changes: Partial<Output>) => unknown;
  /** Called instead of `onSubmit` when `changes` is empty. */
  onUnchanged?: () => void;
}

interface ValidatedForm<Input extends FieldValues, Output> extends Omit<
  UseFormReturn<Input, unknown, Output>,
  'handleSubmit'
> {
  /** For both the button and the Enter key. It is ignored while a submission is in progress. */
  submitForm: () => void;
}

/** A text field edits null as the empty string. */
function serializeInput(value: unknown): string {
  return JSON.stringify(value ?? '');
}

/** react-hook-form with zod validation and the submission guard. Every form uses it. */
export function useValidatedForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  onSubmit,
  onUnchanged,
  ...formProps
}: Options<Input, Output>): ValidatedForm<Input, Output> {
  const queryClient = useQueryClient();
  const { handleSubmit, ...form } = useForm<Input, unknown, Output>({
    // A change of `values` must not replace what was typed.
    resetOptions: { keepDirtyValues: formProps.values !== undefined },
    ...formProps,
    resolver: zodResolver(schema),
  });

  function submitValues(values: Output): unknown {
    const initialInputs: FieldValues = form.formState.defaultValues ?? {};
    const inputs = form.getValues();
    const changedEntries = Object.entries(values).filter(
      ([name]) => serializeInput(inputs[name]) !== serializeInput(initialInputs[name]),
    );
    if (changedEntries.length === 0 && onUnchanged) return onUnchanged();
    return trackAction(queryClient, () =>
      onSubmit(values, Object.fromEntries(changedEntries) as Partial<Output>),
    );
  }
  return { ...form, submitForm: useSubmissionGuard(() => handleSubmit(submitValues)()) };
}
