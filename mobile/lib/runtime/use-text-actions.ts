import { setStringAsync } from 'expo-clipboard';
import { useRuntime } from './context';

interface TextActions {
  /** `description` names the text in the toast, as in "Link copied". */
  copyText: (text: string, description: string) => void;
  shareText: (text: string, description: string) => void;
}

export function useTextActions(): TextActions {
  const { services, feedback } = useRuntime();
  const showCopied = (description: string): void =>
    feedback.showToast({ message: `${description} copied`, tone: 'success' });
  return {
    copyText: (text, description) =>
      void setStringAsync(text).then((isCopied) => {
        if (isCopied) showCopied(description);
        else feedback.showToast({ message: 'The clipboard is not available here.', tone: 'error' });
      }, feedback.showError),
    shareText: (text, description) =>
      void services
        .shareText(text)
        .then((outcome) => outcome === 'copied' && showCopied(description), feedback.showError),
  };
}
