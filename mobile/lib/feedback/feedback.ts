import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../services/device-status';
import { describeError, UserFacingError } from './errors';

export interface Toast {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

interface FeedbackState {
  toast: Toast | null;
  confirmation: PendingConfirmation | null;
  /** The open dialogs, topmost last. */
  dialogIds: string[];
}

/** App-wide toasts and confirmation dialogs, drawn by FeedbackHost. */
export interface Feedback {
  store: StoreApi<FeedbackState>;
  showToast: (toast: Toast) => void;
  showError: (error: unknown) => void;
  dismissToast: () => void;
  registerDialog: (dialogId: string) => Unsubscribe;
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}

export function createFeedback(): Feedback {
  const store = createStore<FeedbackState>(() => ({ toast: null, confirmation: null, dialogIds: [] }));
  return {
    store,
    showToast: (toast) => store.setState({ toast }),
    showError(error) {
      if (!(error instanceof UserFacingError)) console.warn(error);
      store.setState({ toast: { message: describeError(error), tone: 'error' } });
    },
    dismissToast: () => store.setState({ toast: null }),
    registerDialog(dialogId) {
      store.setState(({ dialogIds }) => ({ dialogIds: [...dialogIds, dialogId] }));
      return () =>
        store.setState(({ dialogIds }) => ({ dialogIds: dialogIds.filter((id) => id !== dialogId) }));
    },
    requestConfirmation(confirmation) {
      store.getState().confirmation?.resolve(false);
      return new Promise((resolvePromise) => {
        const resolve = (isConfirmed: boolean): void => {
          store.setState({ confirmation: null });
          resolvePromise(isConfirmed);
        };
        store.setState({ confirmation: { ...confirmation, resolve } });
      });
    },
  };
}
