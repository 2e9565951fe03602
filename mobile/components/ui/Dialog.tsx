import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../lib/runtime/context';
import { ConfirmationCard } from './ConfirmationCard';
import { DialogCard, type DialogProps } from './DialogCard';
import { ModalWindow } from './ModalWindow';
import { ToastView } from './ToastView';

/**
 * A modal dialog, open while mounted. iOS presents one modal window per screen, so the topmost
 * dialog also draws the app's toasts and confirmations.
 */
export function Dialog(props: DialogProps): ReactElement {
  const { store, registerDialog } = useRuntime().feedback;
  const dialogId = useId();
  useEffect(() => registerDialog(dialogId), [registerDialog, dialogId]);
  const isTopmost = useStore(store, (state) => state.dialogIds.at(-1) === dialogId);
  const confirmation = useStore(store, (state) => (isTopmost ? state.confirmation : null));
  return (
    <ModalWindow
      label={confirmation?.title ?? props.title}
      onRequestClose={() => (confirmation ? confirmation.resolve(false) : props.onClose())}
    >
      <View style={[StyleSheet.absoluteFill, confirmation && { display: 'none' }]}>
        <DialogCard {...props} />
      </View>
      {confirmation && <ConfirmationCard confirmation={confirmation} />}
      {isTopmost && <ToastView isAtTop />}
    </ModalWindow>
  );
}

/** Draws toasts and confirmations while no dialog is open. */
export function FeedbackHost(): ReactElement | null {
  const { confirmation, dialogIds } = useStore(useRuntime().feedback.store);
  if (dialogIds.length > 0) return null;
  return (
    <>
      <ToastView />
      {confirmation && (
        <ModalWindow label={confirmation.title} onRequestClose={() => confirmation.resolve(false)}>
          <ConfirmationCard confirmation={confirmation} />
        </ModalWindow>
      )}
    </>
  );
}
