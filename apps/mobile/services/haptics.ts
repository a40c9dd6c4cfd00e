import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTICS = {
  choice: () => selectionAsync(),
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  good: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  danger: () => notificationAsync(NotificationFeedbackType.Error),
};

export type Haptic = keyof typeof HAPTICS;

export function playHaptic(haptic: Haptic): void {
  // A device without a motor refuses, and the screen says the same anyway.
  HAPTICS[haptic]().catch(() => {});
}
