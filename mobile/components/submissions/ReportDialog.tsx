import type { ReactElement } from 'react';
import { useBlockedAuthors } from '../../lib/submissions/blocked-authors';
import { type PublicSubmission, useReportSubmission } from '../../lib/submissions/queries';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ReasonDialog } from './ReasonDialog';

/** Reports an approved item or blocks its author. It needs a session. */
export function ReportDialog({
  submission: { id, author },
  onClose,
}: {
  submission: PublicSubmission;
  onClose: () => void;
}): ReactElement {
  const { mutate: sendReport, isPending } = useReportSubmission(id);
  const { blockAuthor } = useBlockedAuthors();

  function handleBlock(): void {
    blockAuthor(author);
    onClose();
  }

  return (
    <ReasonDialog
      title="What’s wrong with it?"
      subtitle="Only moderators see your report."
      submitLabel="Send report"
      isSubmitting={isPending}
      onSubmit={(reason) => sendReport(reason, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Card>
        <ListRow
          icon="ban-outline"
          tone="error"
          title={`Block ${author.name}`}
          subtitle="Hides their reviews and photos from you. They aren’t told."
          trailing={null}
          onPress={handleBlock}
        />
      </Card>
    </ReasonDialog>
  );
}
