import type { PoiDetails } from '@saltbush/core/api/pois';
import { type ReviewInput, reviewInputSchema } from '@saltbush/core/api/reviews';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type Control } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';
import type { z } from 'zod';
import { useValidatedForm } from '../forms/use-validated-form';
import { useRuntime } from '../runtime/context';
import { getTimestamp } from '../runtime/runtime';
import { writeSetting } from '../settings/settings';
import { createDraftSetting, queueReview } from './outbox';

const DRAFT_DELAY_MS = 400;

type FormValues = z.input<typeof reviewInputSchema>;

interface ReviewForm {
  control: Control<FormValues, unknown, ReviewInput>;
  submitReview: () => void;
  isSubmitting: boolean;
}

/** Saves each change as a draft, and puts a submitted review in the outbox. */
export function useReviewForm(
  poi: PoiDetails,
  initialValues: ReviewInput | undefined,
  onQueued: () => void,
): ReviewForm {
  const runtime = useRuntime();
  const { database, feedback } = runtime;
  const saveDraft = useDebouncedCallback(({ rating, text = '' }: FormValues) => {
    void writeSetting(database, createDraftSetting(poi.id), { rating, text }).catch(feedback.showError);
  }, DRAFT_DELAY_MS);
  const { mutate, isPending } = useMutation({
    async mutationFn(input: ReviewInput) {
      saveDraft.flush();
      await queueReview(database, {
        ...input,
        poiId: poi.id,
        poiName: poi.name,
        submittedAt: getTimestamp(runtime),
      });
    },
    onSuccess: onQueued,
  });
  const { control, submitForm, subscribe } = useValidatedForm({
    schema: reviewInputSchema,
    // The traveller's existing review can arrive after they have started typing.
    values: { rating: initialValues?.rating ?? 0, text: initialValues?.text ?? '' },
    onSubmit: (input) => mutate(input),
  });
  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values, name }) => void (name && saveDraft(values)),
    });
    return () => {
      unsubscribe();
      saveDraft.flush();
    };
  }, [subscribe, saveDraft]);

  return { control, submitReview: submitForm, isSubmitting: isPending };
}
