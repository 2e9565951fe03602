import type { ModerationStatus } from '@saltbush/core/api/enums';
import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useSession } from '../../lib/auth/use-session';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { describeRejection, StatusBadge, type SubmissionStatus } from './StatusBadge';

type OwnSubmission =
  { status: ModerationStatus; rejectionReason: string | null } | { sendError: string | null };

function getSubmissionState(
  submission: OwnSubmission,
  isSignedIn: boolean,
): { status: SubmissionStatus; note: string | null } {
  if ('sendError' in submission) {
    if (submission.sendError) return { status: 'failed', note: submission.sendError };
    return {
      status: 'local',
      note: `It will be sent ${isSignedIn ? 'as soon as Saltbush can be reached' : 'once you sign in'}.`,
    };
  }
  const notes = {
    pending: 'Only you can see this until a moderator approves it.',
    rejected: describeRejection(submission.rejectionReason),
    approved: null,
  };
  return { status: submission.status, note: notes[submission.status] };
}

interface Props {
  title: string;
  submission: OwnSubmission;
  actions: ReactNode;
  children: ReactNode;
}

/** One of the traveller's own reviews or edits, with its status. */
export function OwnSubmissionCard({ title, submission, actions, children }: Props): ReactElement {
  const router = useRouter();
  const isSignedIn = Boolean(useSession().token);
  const { status, note } = getSubmissionState(submission, isSignedIn);
  return (
    <Card role="article" aria-label={title} padding="lg" gap="md">
      <Row gap="sm">
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        <StatusBadge status={status} />
      </Row>
      {children}
      {note ? (
        <Text
          variant="small"
          color={status === 'rejected' || status === 'failed' ? 'error' : 'textSecondary'}
        >
          {note}
        </Text>
      ) : null}
      <Row gap="sm" wrap>
        {actions}
        {status === 'local' && !isSignedIn && (
          <Button fill label="Sign in" onPress={() => router.push('/sign-in')} />
        )}
      </Row>
    </Card>
  );
}
