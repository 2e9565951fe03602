import type { ReactElement } from 'react';
import type { PendingConfirmation } from '../../lib/feedback/feedback';
import { Button } from './Button';
import { DialogCard } from './DialogCard';
import { Text } from './Text';

export function ConfirmationCard({ confirmation }: { confirmation: PendingConfirmation }): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, resolve } = confirmation;
  return (
    <DialogCard
      title={title}
      onClose={() => resolve(false)}
      footer={
        <>
          <Button label={cancelLabel} fill onPress={() => resolve(false)} />
          <Button
            label={confirmLabel}
            fill
            variant={isDestructive ? 'destructive' : 'filled'}
            onPress={() => resolve(true)}
          />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </DialogCard>
  );
}
