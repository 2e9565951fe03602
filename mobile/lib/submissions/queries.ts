import type { Author } from '@saltbush/core/api/account';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';

/** Another traveller's approved item. */
export interface PublicSubmission {
  id: string;
  author: Author;
}

export function useReportSubmission(submissionId: string): UseMutationResult<void, Error, string> {
  const { api, feedback } = useRuntime();
  return useMutation({
    mutationFn: (reason) => api.requestNoContent(`/moderation/${submissionId}/report`, { body: { reason } }),
    onSuccess: () =>
      feedback.showToast({ message: 'Thanks. A moderator will take another look.', tone: 'success' }),
  });
}
