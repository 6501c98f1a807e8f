import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

/** For a changed choice: a segment, a stepper, a chip. */
export function playSelectionHaptic(): void {
  void selectionAsync();
}

/** For a completed small action: a check, the next step. */
export function playImpactHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

/** For a completed task: a finished timer, an accepted plan. */
export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
