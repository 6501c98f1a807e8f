import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message` on mount and on each change. iOS has no live regions. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null) return;
    // Without `queue`, VoiceOver drops an announcement that coincides with its own speech.
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    else AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
