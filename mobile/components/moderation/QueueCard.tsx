import type { QueueItem, SubmissionKind } from '@saltbush/core/api/moderation';
import { formatDate } from '@saltbush/core/format/dates';
import { getPoiKindLabel } from '@saltbush/core/pois/kinds';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useDecision, useSuspendAuthor } from '../../lib/moderation/queries';
import { createThemedStyles } from '../../lib/theme/theme';
import { SPACING } from '../../lib/theme/tokens';
import { ReasonDialog } from '../submissions/ReasonDialog';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SubmissionContent } from './SubmissionContent';

export const SUBMISSION_KINDS: Record<SubmissionKind, { label: string; icon: IconName }> = {
  review: { label: 'Review', icon: 'star-outline' },
  photo: { label: 'Photo', icon: 'image-outline' },
  condition: { label: 'Condition', icon: 'trail-sign-outline' },
  place: { label: 'Place', icon: 'location-outline' },
};

/** A reported item is already public, so approving it keeps it. */
const DECISION_LABELS = {
  pending: { approve: ['Approve', 'Approved'], reject: ['Reject', 'Rejected'] },
  reported: { approve: ['Keep', 'Kept'], reject: ['Remove', 'Removed'] },
} as const;

const SUSPENSION_REASONS = ['Spam or advertising', 'Offensive posts', 'False reports'];

function SuspendButton({ item }: { item: QueueItem }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { mutate: suspendAuthor, isPending } = useSuspendAuthor(item);
  const title = `Suspend ${item.authorName}`;
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="person-remove-outline"
        label={title}
        variant="inset"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReasonDialog
          title={title}
          subtitle="They see your reason, and can’t post until reinstated."
          presets={SUSPENSION_REASONS}
          submitLabel="Suspend"
          isSubmitting={isPending}
          onSubmit={(reason) => suspendAuthor(reason, { onSuccess: closeDialog })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

function describeSubmission({ kind, subject, content }: QueueItem): string {
  if (kind === 'place')
    return content.poiKind ? `New place (${getPoiKindLabel(content.poiKind).toLowerCase()})` : 'Correction';
  return subject?.kind === 'trip' ? 'Trip photo' : SUBMISSION_KINDS[kind].label;
}

export function QueueCard({ item }: { item: QueueItem }): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  const [isRejecting, setIsRejecting] = useState(false);
  const { decision, sendDecision, isPending } = useDecision(item);
  const { subject, authorName, reportReasons, reportedText } = item;
  const { icon, label } = SUBMISSION_KINDS[item.kind];
  const byline = `${describeSubmission(item)} by ${authorName}`;
  const labels = DECISION_LABELS[reportReasons.length > 0 ? 'reported' : 'pending'];
  return (
    <Card role="article" aria-label={byline}>
      <ListRow
        icon={icon}
        title={subject?.name ?? label}
        subtitle={`${byline} · ${formatDate(item.submittedAt)}`}
        minHeight={72}
        onPress={
          subject?.kind === 'poi' && !item.content.poiKind
            ? () => router.push(`/pois/${subject.id}`)
            : undefined
        }
      />
      <Column gap="md" style={styles.body}>
        {reportReasons.length > 0 && (
          <Notice
            tone="warning"
            icon="flag-outline"
            title="Reported after approval"
            message={[
              ...reportReasons,
              ...(reportedText ? [`Edited since. It said: “${reportedText}”`] : []),
            ].join('\n')}
          />
        )}
        <SubmissionContent item={item} />
        {decision ? (
          <Row gap="sm" justify="space-between">
            <Button label="Undo" icon="arrow-undo-outline" onPress={() => sendDecision(null)} />
            <Row role="status">
              <Badge
                label={labels[decision][1]}
                tone={decision === 'approve' ? 'success' : 'error'}
                icon={decision === 'approve' ? 'checkmark' : 'close'}
              />
            </Row>
          </Row>
        ) : (
          <Row gap="sm">
            <SuspendButton item={item} />
            <Button
              fill
              label={labels.reject[0]}
              icon="close"
              disabled={isPending}
              onPress={() => setIsRejecting(true)}
            />
            <Button
              fill
              label={labels.approve[0]}
              icon="checkmark"
              disabled={isPending}
              onPress={() => sendDecision({ decision: 'approve' })}
              style={styles.approve}
            />
          </Row>
        )}
      </Column>
      {isRejecting && (
        <ReasonDialog
          title={`${labels.reject[0]} ${label.toLowerCase()}`}
          subtitle="The author sees your reason."
          submitLabel={labels.reject[0]}
          isSubmitting={isPending}
          onSubmit={(reason) =>
            sendDecision({ decision: 'reject', reason }, { onSuccess: () => setIsRejecting(false) })
          }
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  approve: { backgroundColor: colors.successTint, borderColor: colors.success },
}));
