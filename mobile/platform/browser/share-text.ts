import type { ShareText } from '../../lib/services/services';

export const shareText: ShareText = async (text) => {
  if (!navigator.canShare?.({ text })) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    throw error;
  }
};
