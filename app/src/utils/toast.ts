import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** For news and failures that belong to no field. */
export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
