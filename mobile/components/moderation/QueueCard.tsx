import type { QueueItem, SubmissionKind } from '@saltbush/core/api/moderation';
import { CONDITION_LABELS } from '@saltbush/core/conditions/condition-rules';
import { formatDate } from '@saltbush/core/format/dates';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useDecision, useSuspendAuthor } from '../../lib/moderation/use-queue';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { PhotoGallery } from '../photos/PhotoGallery';
import { PhotoImage } from '../photos/PhotoImage';
import { Stars } from '../reviews/Stars';
import { ReasonDialog } from '../submissions/ReasonDialog';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const SUBMISSION_KINDS: Record<SubmissionKind, { label: string; icon: IconName }> = {
  review: { label: 'Review', icon: 'star-outline' },
  photo: { label: 'Photo', icon: 'image-outline' },
  condition: { label: 'Condition', icon: 'trail-sign-outline' },
};

function SubmissionContent({ item }: { item: QueueItem }): ReactElement {
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { rating, text, remoteKey, condition, observedOn } = item.content;
  const photo = remoteKey
    ? { id: item.id, remoteKey, takenAt: item.submittedAt, authorName: item.authorName }
    : null;
  return (
    <>
      {rating ? <Stars rating={rating} size={22} /> : null}
      {condition && observedOn ? (
        <Text variant="bodyStrong">{`${CONDITION_LABELS[condition]}, seen ${formatDate(observedOn)}`}</Text>
      ) : null}
      {text ? <Text>{text}</Text> : null}
      {photo && (
        <Touchable aria-label="Enlarge photo" onPress={() => setIsEnlarged(true)} style={styles.photo}>
          <PhotoImage photo={photo} size="full" contentFit="contain" />
        </Touchable>
      )}
      {photo && isEnlarged && (
        <PhotoGallery photos={[photo]} initialIndex={0} onClose={() => setIsEnlarged(false)} />
      )}
    </>
  );
}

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

export function QueueCard({ item }: { item: QueueItem }): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  const [isRejecting, setIsRejecting] = useState(false);
  const { mutate: sendDecision, isPending } = useDecision(item);
  const { subject, authorName, reportReasons } = item;
  const { icon, label } = SUBMISSION_KINDS[item.kind];
  const byline = `${subject?.kind === 'trip' ? 'Trip photo' : label} by ${authorName}`;
  return (
    <Card role="article" aria-label={byline}>
      <ListRow
        icon={icon}
        title={subject?.name ?? label}
        subtitle={`${byline} · ${formatDate(item.submittedAt)}`}
        minHeight={72}
        onPress={subject?.kind === 'poi' ? () => router.push(`/pois/${subject.id}`) : undefined}
      />
      <Column gap="md" style={styles.body}>
        {reportReasons.length > 0 && (
          <Notice
            tone="warning"
            icon="flag-outline"
            title="Reported after approval"
            message={reportReasons.join('\n')}
          />
        )}
        <SubmissionContent item={item} />
        <Row gap="sm">
          <SuspendButton item={item} />
          <Button
            fill
            label="Reject"
            icon="close"
            disabled={isPending}
            onPress={() => setIsRejecting(true)}
          />
          <Button
            fill
            label="Approve"
            icon="checkmark"
            disabled={isPending}
            onPress={() => sendDecision({ decision: 'approve' })}
            style={styles.approve}
          />
        </Row>
      </Column>
      {isRejecting && (
        <ReasonDialog
          title={`Reject ${label.toLowerCase()}`}
          subtitle="The author sees your reason."
          submitLabel="Reject"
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
  photo: {
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: RADII.button,
    backgroundColor: colors.inset,
  },
  approve: { backgroundColor: colors.successTint, borderColor: colors.success },
}));
