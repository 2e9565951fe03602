import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useRuntime } from '../../lib/runtime/context';
import { ReasonDialog } from './ReasonDialog';

/** Reports an approved review, photo or track condition. It needs a session. */
export function ReportDialog({
  submissionId,
  onClose,
}: {
  submissionId: string;
  onClose: () => void;
}): ReactElement {
  const { api, feedback } = useRuntime();
  const { mutate: sendReport, isPending } = useMutation({
    mutationFn: (reason: string) =>
      api.requestNoContent(`/moderation/${submissionId}/report`, { body: { reason } }),
    onSuccess() {
      feedback.showToast({ message: 'Thanks. A moderator will take another look.', tone: 'success' });
      onClose();
    },
  });
  return (
    <ReasonDialog
      title="What’s wrong with it?"
      subtitle="Only moderators see your report."
      submitLabel="Send report"
      isSubmitting={isPending}
      onSubmit={sendReport}
      onClose={onClose}
    />
  );
}
