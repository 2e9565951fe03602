import type { LatLon } from '@saltbush/core/api/common';
import type { QueueItem, SubmissionKind } from '@saltbush/core/api/moderation';
import { EFFECT_LABELS, HAZARD_LABELS } from '@saltbush/core/conditions/condition-text';
import { formatDate, formatMonth } from '@saltbush/core/format/dates';
import { getPoiKindLabel } from '@saltbush/core/pois/kinds';
import { useRouter } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { createPinOverlay } from '../../lib/map/point-overlays';
import { useDecision, useSuspendAuthor } from '../../lib/moderation/queries';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { TravelMap } from '../layers/TravelMap';
import { PhotoGallery } from '../photos/PhotoGallery';
import { PhotoImage } from '../photos/PhotoImage';
import { ChangeList } from '../pois/ChangeList';
import { Stars } from '../reviews/Stars';
import { ReasonDialog } from '../submissions/ReasonDialog';
import { Badge } from '../ui/Badge';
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
  place: { label: 'Place', icon: 'location-outline' },
};

const PREVIEW_ZOOM = 13;

/** A reported item is already public, so approving it keeps it. */
const DECISION_LABELS = {
  pending: { approve: ['Approve', 'Approved'], reject: ['Reject', 'Rejected'] },
  reported: { approve: ['Keep', 'Kept'], reject: ['Remove', 'Removed'] },
} as const;

function PositionPreview({ position }: { position: LatLon }): ReactElement {
  const mapProps = useMemo(
    () => ({
      cameraTarget: { center: position, zoom: PREVIEW_ZOOM },
      overlays: [createPinOverlay('place-pin', position)],
    }),
    [position],
  );
  const [isOpen, setIsOpen] = useState(false);
  const { photo: frameStyle } = useStyles();
  // A browser allows few maps at once, so each opens on request.
  return isOpen ? (
    <View style={frameStyle}>
      <TravelMap {...mapProps} accessibilityLabel="Map of the suggested position" />
    </View>
  ) : (
    <Button label="Show position" icon="map-outline" onPress={() => setIsOpen(true)} />
  );
}

/** "Closed", or "Washout: still there, impassable" */
function describeReport({ condition = 'caution', hazard, isAnswer }: QueueItem['content']): string {
  if (!hazard) return EFFECT_LABELS[condition];
  const answer = isAnswer ? (condition === 'open' ? ': cleared' : ': still there') : '';
  return `${HAZARD_LABELS[hazard]}${answer}${condition === 'closed' ? ', impassable' : ''}`;
}

function SubmissionContent({ item }: { item: QueueItem }): ReactElement {
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const {
    rating,
    text,
    remoteKey,
    condition,
    observedOn,
    visitedMonth,
    authorVehicle,
    changes,
    previousValues,
    position = changes?.position,
  } = item.content;
  const photo = remoteKey
    ? { id: item.id, remoteKey, takenAt: item.submittedAt, authorName: item.authorName }
    : null;
  return (
    <>
      {rating ? <Stars rating={rating} size={22} /> : null}
      {condition && observedOn ? (
        <Text variant="bodyStrong">{`${describeReport(item.content)}, seen ${formatDate(observedOn)}`}</Text>
      ) : null}
      {text ? <Text>{text}</Text> : null}
      {visitedMonth ? (
        <Text variant="small" color="textSecondary">{`Visited ${formatMonth(visitedMonth)}`}</Text>
      ) : null}
      {authorVehicle ? (
        <Text variant="small" color="textSecondary">{`Vehicle shown with it: ${authorVehicle}`}</Text>
      ) : null}
      {changes && <ChangeList changes={changes} previous={previousValues} />}
      {position && <PositionPreview position={position} />}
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
  photo: {
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: RADII.button,
    backgroundColor: colors.inset,
  },
  approve: { backgroundColor: colors.successTint, borderColor: colors.success },
}));
