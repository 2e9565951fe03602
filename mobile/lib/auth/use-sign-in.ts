import { sessionSchema } from '@saltbush/core/api/account';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import { assertNoForeignRecording } from '../session/known-accounts';

export function useRequestSignInCode(): UseMutationResult<void, Error, { email: string }> {
  const { api, database } = useRuntime();
  return useMutation({
    async mutationFn(body) {
      await assertNoForeignRecording(database, body.email);
      await api.requestNoContent('/auth/code', { body });
    },
    meta: { hasInlineError: true },
  });
}

export function useVerifySignInCode(): UseMutationResult<void, Error, { email: string; code: string }> {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: async (body) =>
      session.startSession(await api.requestJson('/auth/verify', sessionSchema, { body })),
    meta: { hasInlineError: true },
  });
}
