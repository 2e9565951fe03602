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
  // A device without a vibration motor rejects, which needs no response.
  void Promise.allSettled([PATTERNS[pattern]()]);
}
