import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof HAPTIC_EFFECTS;

export function triggerHaptic(effect: HapticEffect): void {
  if (Platform.OS === 'web') return;
  HAPTIC_EFFECTS[effect]().catch(() => {
    // The call rejects on a device without a haptic engine, and the feedback is optional.
  });
}
