import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const PATTERNS = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function playHaptic(pattern: keyof typeof PATTERNS): void {
  // The promise rejects on a device without a vibration motor, which needs no handling.
  void Promise.allSettled([PATTERNS[pattern]()]);
}
