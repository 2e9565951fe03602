import { type ReactElement, useState } from 'react';
import { type PendingSignIn, useStartSession } from '../../lib/auth/queries';
import { useRuntime } from '../../lib/runtime/context';
import type { ClaimChoices } from '../../lib/session/known-accounts';
import { RowGroup } from '../ui/Card';
import { IconList, type IconListItem } from '../ui/IconList';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function DeletedCopyChoices({
  keepOptionHint,
  onChoose,
}: {
  keepOptionHint: string;
  onChoose: (isKept: boolean) => void;
}): ReactElement {
  const { feedback } = useRuntime();

  async function confirmErasure(): Promise<void> {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Erase this copy?',
      message: 'It may be the last copy of these trips, and any recording stops. This can’t be undone.',
      confirmLabel: 'Erase for good',
      isDestructive: true,
    });
    if (isConfirmed) onChoose(false);
  }

  return (
    <RowGroup>
      <ListRow
        icon="phone-portrait-outline"
        title="Keep this copy"
        subtitle={keepOptionHint}
        onPress={() => onChoose(true)}
      />
      <ListRow
        icon="trash-outline"
        tone="error"
        title="Erase this copy"
        subtitle="Nothing of the account remains."
        onPress={confirmErasure}
      />
    </RowGroup>
  );
}

function QuestionHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

/** Prompts with each of `questions` in turn, and then starts `session`. */
export function ClaimQuestions({
  session,
  questions,
  onSignedIn,
}: PendingSignIn & { onSignedIn: () => void }): ReactElement | null {
  const { mutate: startSession } = useStartSession(session);
  const [choices, setChoices] = useState<ClaimChoices>({});
  const [question, nextQuestion] = questions.filter(({ kind }) => !(kind in choices));
  if (!question) return null;
  const { email } = session.user;

  const answerQuestion = (isClaimed: boolean): void => {
    const newChoices = { ...choices, [question.kind]: isClaimed };
    if (nextQuestion) setChoices(newChoices);
    else startSession(newChoices, { onSuccess: onSignedIn });
  };

  return question.kind === 'formerAccount' ? (
    <Column gap="lg">
      <QuestionHeading
        title="Your earlier account was deleted"
        message={`This is a new account for ${email}. This device still has a copy of the old one’s trips, waypoints and photos.`}
      />
      <DeletedCopyChoices keepOptionHint="It’s backed up to your new account." onChoose={answerQuestion} />
    </Column>
  ) : (
    <Column gap="lg">
      <QuestionHeading
        title="Whose are these?"
        message={`They were made on this device after the session of ${question.ownerEmail} ended.`}
      />
      <IconList
        items={question.records.map(({ tableName, name }): IconListItem => [
          tableName === 'trips' ? 'albums-outline' : 'flag-outline',
          name,
        ])}
      />
      <RowGroup>
        <ListRow
          icon="person-outline"
          title="They’re mine"
          subtitle={`Back them up to ${email}.`}
          onPress={() => answerQuestion(true)}
        />
        <ListRow
          icon="people-outline"
          tone="neutral"
          title="They’re not mine"
          subtitle={`Keep them, hidden, for ${question.ownerEmail}.`}
          onPress={() => answerQuestion(false)}
        />
      </RowGroup>
    </Column>
  );
}
