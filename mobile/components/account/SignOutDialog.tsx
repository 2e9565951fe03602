import { type ReactElement, useState } from 'react';
import { useSignOut, useUnsyncedItems } from '../../lib/account/queries';
import { useActiveRecording } from '../../lib/recording/use-recording';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { IconList } from '../ui/IconList';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';

export function SignOutDialog({ email, onClose }: { email: string; onClose: () => void }): ReactElement {
  const signOut = useSignOut();
  const [removesData, setRemovesData] = useState(false);
  const recording = useActiveRecording();
  const { data: allItems = [] } = useUnsyncedItems();
  const { data: removableItems = [], isSuccess } = useUnsyncedItems(recording?.tripId);
  const unsyncedItems = removesData ? removableItems : allItems;
  const losesData = removesData && unsyncedItems.length > 0;
  return (
    <Dialog
      title="Sign out?"
      subtitle={email}
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" fill onPress={onClose} />
          <Button
            label={removesData ? 'Remove and sign out' : 'Sign out'}
            fill
            variant={losesData ? 'destructive' : 'filled'}
            isBusy={signOut.isPending}
            onPress={() => signOut.mutate({ removesData })}
          />
        </>
      }
    >
      {unsyncedItems.length > 0 && (
        <Notice
          tone={losesData ? 'error' : 'warning'}
          icon="cloud-upload-outline"
          title={losesData ? 'Not backed up, and lost if removed' : 'Not backed up until you sign in again'}
          message={unsyncedItems.join('\n')}
        />
      )}
      <IconList
        items={[
          removesData
            ? ['cloud-done-outline', 'Everything that is backed up returns when you sign in again.']
            : ['eye-off-outline', 'Your trips, waypoints and Home are hidden until you sign in again.'],
          ['cellular-outline', 'Signing in again needs signal.'],
          ['map-outline', 'Downloaded maps, a recording and the route you’re following carry on.'],
        ]}
      />
      <Card>
        <SwitchRow
          title="Remove my data"
          subtitle={
            recording
              ? 'Erases it from this device only. The trip being recorded stays, hidden, until you sign in again.'
              : 'Erases it from this device only.'
          }
          value={removesData}
          disabled={!isSuccess}
          onValueChange={setRemovesData}
        />
      </Card>
    </Dialog>
  );
}
