import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has iOS read a message out when it appears. Only Android does that for `aria-live`. */
export function useVoiceOver(message: string | undefined): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && message) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
