import { CODE_LIFETIME_MINUTES, type Session, sessionSchema } from '@saltbush/core/api/account';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useRuntime } from '../runtime/context';
import {
  assertNoForeignRecording,
  type ClaimChoices,
  type ClaimQuestion,
  listClaimQuestions,
} from '../session/known-accounts';
import { readSetting, type Setting, writeSetting } from '../settings/settings';
import { revokeRetiredToken } from './retired-token';

/** A verified session that starts, and so uploads, only once `questions` are answered. */
export interface PendingSignIn {
  session: Session;
  questions: ClaimQuestion[];
}

/** Stored, because a phone can reload the app while the traveller reads the email. */
const CODE_REQUEST_SETTING: Setting<{ email: string; expiresAtMs: number } | null> = {
  key: 'signInCodeRequest',
  scope: 'device',
  schema: z.object({ email: z.string(), expiresAtMs: z.number() }).nullable(),
  defaultValue: null,
};

/** The address that an unused, unexpired code was sent to. It is read once per mount. */
export function useCodeRecipient(): UseQueryResult<string | null> {
  const { database, services } = useRuntime();
  return useQuery({
    queryKey: ['local', 'codeRecipient'],
    gcTime: 0,
    async queryFn() {
      const request = await readSetting(database, CODE_REQUEST_SETTING);
      return request && request.expiresAtMs > services.getTimeMs() ? request.email : null;
    },
  });
}

export function useDiscardSignInCode(): UseMutationResult<void, Error, void> {
  const { database } = useRuntime();
  return useMutation({ mutationFn: () => writeSetting(database, CODE_REQUEST_SETTING, null) });
}

export function useRequestSignInCode(): UseMutationResult<void, Error, { email: string }> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(body) {
      await assertNoForeignRecording(runtime.database, body.email);
      await revokeRetiredToken(runtime);
      await runtime.api.requestNoContent('/auth/code', { body });
      const expiresAtMs = runtime.services.getTimeMs() + CODE_LIFETIME_MINUTES * 60_000;
      await writeSetting(runtime.database, CODE_REQUEST_SETTING, { email: body.email, expiresAtMs });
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
      await writeSetting(runtime.database, CODE_REQUEST_SETTING, null);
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
