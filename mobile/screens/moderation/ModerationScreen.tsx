import { type SubmissionKind, submissionKindSchema } from '@saltbush/core/api/moderation';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { QueueCard, SUBMISSION_KINDS } from '../../components/moderation/QueueCard';
import { SuspensionList } from '../../components/moderation/SuspensionList';
import { NextPageButton } from '../../components/submissions/NextPageButton';
import { Chip, HorizontalList } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { StatePanel } from '../../components/ui/StatePanel';
import { useSession } from '../../lib/auth/use-session';
import { useModerationQueue, useQueueCounts } from '../../lib/moderation/queries';
import { useRuntime } from '../../lib/runtime/context';
import { COMMUNITY_QUERY_KEY } from '../../lib/submissions/use-paged-query';

function Queue(): ReactElement {
  const [selectedKind, setSelectedKind] = useState<SubmissionKind | null>(null);
  const query = useModerationQueue(selectedKind);
  const counts = useQueueCounts();
  return (
    <Column gap="md" style={{ flexGrow: 1 }}>
      <HorizontalList>
        <Chip label="All" isSelected={selectedKind === null} onPress={() => setSelectedKind(null)} />
        {submissionKindSchema.options.map((kind) => (
          <Chip
            key={kind}
            label={`${SUBMISSION_KINDS[kind].label}s${counts?.[kind] ? ` (${counts[kind]})` : ''}`}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </HorizontalList>
      <QueryContent query={query}>
        {(items) =>
          items.length === 0 ? (
            <StatePanel
              icon="checkmark-done-outline"
              tone="success"
              title="Nothing waiting"
              message="New and reported items appear here, oldest first."
            />
          ) : (
            // The revision in the key closes an open Reject dialog when the content under it changes.
            items.map((item) => <QueueCard key={`${item.id} ${item.revision}`} item={item} />)
          )
        }
      </QueryContent>
      <NextPageButton label="Show more" query={query} />
      <SuspensionList />
    </Column>
  );
}

export function ModerationScreen(): ReactElement {
  const router = useRouter();
  const { queryClient } = useRuntime();
  const { user } = useSession();
  const isModerator = user?.role === 'moderator';
  const refreshQueue = (): void => void queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY });
  return (
    <Screen
      title="Moderation queue"
      actions={isModerator && <IconButton icon="refresh" label="Refresh" onPress={refreshQueue} />}
    >
      {isModerator ? (
        <Queue />
      ) : (
        <StatePanel
          icon="lock-closed-outline"
          title="Moderators only"
          message="Sign in with a moderator’s account to see the queue."
          action={user ? undefined : { label: 'Sign in', onPress: () => router.push('/sign-in') }}
        />
      )}
    </Screen>
  );
}
