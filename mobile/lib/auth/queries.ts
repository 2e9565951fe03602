import { type Session, sessionSchema } from '@saltbush/core/api/account';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import {
  assertNoForeignRecording,
  type ClaimChoices,
  type ClaimQuestion,
  listClaimQuestions,
} from '../session/known-accounts';
import { revokeRetiredToken } from './retired-token';

/** A verified session that starts, and so uploads, only once `questions` are answered. */
export interface PendingSignIn {
  session: Session;
  questions: ClaimQuestion[];
}

export function useRequestSignInCode(): UseMutationResult<void, Error, { email: string }> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(body) {
      await assertNoForeignRecording(runtime.database, body.email);
      await revokeRetiredToken(runtime);
      await runtime.api.requestNoContent('/auth/code', { body });
    },
    meta: { hasInlineError: true },
  });
}

/** Resolves to null when the session has started. */
export function useVerifySignInCode(): UseMutationResult<
  PendingSignIn | null,
  Error,
  { email: string; code: string }
> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(body) {
      await assertNoForeignRecording(runtime.database, body.email);
      // The new token overwrites the retired one.
      await revokeRetiredToken(runtime);
      const session = await runtime.api.requestJson('/auth/verify', sessionSchema, { body });
      const questions = await listClaimQuestions(runtime.database, session.user);
      if (questions.length > 0) return { session, questions };
      await runtime.session.startSession(session);
      return null;
    },
    meta: { hasInlineError: true },
  });
}

export function useStartSession(session: Session): UseMutationResult<void, Error, ClaimChoices> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (choices) => runtime.session.startSession(session, choices) });
}
