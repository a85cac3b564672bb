import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_TIME_MS = { success: 2500, info: 3500, error: 5000 };

/** Shows `message` in the mounted `ToastHost`, in place of any current toast. */
export function showToast(message: string, type: keyof typeof VISIBILITY_TIME_MS = 'success') {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_TIME_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}
