import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, only `performAndroidHapticsAsync` obeys the system's touch feedback setting.

/** For a changed choice: a segment, a stepper, a chip. */
export function playSelectionHaptic(): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  else void selectionAsync();
}

/** For a completed small action: a check, the next step. */
export function playImpactHaptic(): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
  else void impactAsync(ImpactFeedbackStyle.Light);
}

/** For a completed task: a finished timer, an accepted plan. */
export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
