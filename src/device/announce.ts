import { AccessibilityInfo, Platform } from 'react-native';

/** Android and browsers announce live regions themselves; iOS needs this call. */
export function announceOnIos(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
