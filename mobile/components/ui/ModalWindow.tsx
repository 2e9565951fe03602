import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { useBackHandler } from '../../lib/navigation/use-back-handler';

/**
 * iOS finishes even an unanimated dismissal on a later turn of its run loop, and can refuse to present
 * anything until then. React Native neither retries nor calls `onDismiss` of an unmounted Modal.
 */
export const MODAL_DISMISSAL_MS = Platform.OS === 'ios' ? 80 : 0;

interface Props {
  label: string;
  /** Back, and the browser's Escape. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A transparent window above the whole app, open while mounted. It can replace another in the same render. */
export function ModalWindow({ label, ...props }: Props): ReactElement {
  useBackHandler(props.onRequestClose);
  const [isVisible, setIsVisible] = useState(MODAL_DISMISSAL_MS === 0);
  useEffect(() => {
    if (isVisible) return;
    const timer = setTimeout(() => setIsVisible(true), MODAL_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);
  return (
    <Modal
      {...props}
      visible={isVisible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    />
  );
}
