import { AppState } from 'react-native';
import type { Unsubscribe } from '../../lib/services/device-status';

export function watchForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
