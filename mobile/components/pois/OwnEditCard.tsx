import { getPoiKindLabel } from '@saltbush/core/pois/kinds';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { OwnEdit } from '../../lib/pois/own-edits';
import { useWithdrawEdit } from '../../lib/pois/queries';
import { useRuntime } from '../../lib/runtime/context';
import { OwnSubmissionCard } from '../submissions/OwnSubmissionCard';
import { Button } from '../ui/Button';
import { ChangeList } from './ChangeList';

/** With `showsPoi`, the card is titled with its POI and links to it. */
export function OwnEditCard({ edit, showsPoi }: { edit: OwnEdit; showsPoi?: boolean }): ReactElement {
  const router = useRouter();
  const { feedback } = useRuntime();
  const { mutate: withdrawEdit } = useWithdrawEdit();
  const ownTitle = edit.kind
    ? `Your new place: ${getPoiKindLabel(edit.kind).toLowerCase()}`
    : 'Your correction';

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed =
      !edit.kind ||
      (await feedback.requestConfirmation({
        title: 'Withdraw this place?',
        message: 'This can’t be undone.',
        confirmLabel: 'Withdraw',
        isDestructive: true,
      }));
    if (isConfirmed) withdrawEdit(edit);
  }
  return (
    <OwnSubmissionCard
      title={showsPoi ? edit.poiName : ownTitle}
      submission={edit}
      actions={
        <>
          {showsPoi && <Button fill label="View place" onPress={() => router.push(`/pois/${edit.poiId}`)} />}
          {!('status' in edit && edit.status === 'approved') && (
            <Button fill label="Withdraw" onPress={confirmWithdrawal} />
          )}
        </>
      }
    >
      <ChangeList changes={edit.changes} />
    </OwnSubmissionCard>
  );
}
