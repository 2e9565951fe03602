import { useRuntime } from './context';

/** Wraps `onClose` so that it requests confirmation while `hasChanges`. */
export function useDiscardGuard(hasChanges: boolean, onClose: () => void): () => void {
  const { feedback } = useRuntime();
  return () => {
    if (!hasChanges) return onClose();
    void feedback
      .requestConfirmation({
        title: 'Discard changes?',
        message: 'What you typed has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
      .then((isConfirmed) => isConfirmed && onClose());
  };
}
