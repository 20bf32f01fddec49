import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTICS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: selectionAsync,
} satisfies Record<string, () => Promise<void>>;

/** A device without a haptic engine rejects the call, which must not fail the action. */
export function triggerHaptic(kind: keyof typeof HAPTICS): void {
  void Promise.allSettled([HAPTICS[kind]()]);
}
