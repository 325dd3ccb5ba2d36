import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';
import { AppState } from 'react-native';

const HAPTICS = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export type HapticName = keyof typeof HAPTICS;

export function playHaptic(name: HapticName): void {
  // Android would go on vibrating while the phone is locked.
  if (AppState.currentState === 'background') return;
  void HAPTICS[name]();
}
