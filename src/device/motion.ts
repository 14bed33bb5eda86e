import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

const listeners = new Set<() => void>();
// Nothing moves until the system setting has been read.
let isMotionReduced = true;

function updateReducedMotion(isEnabled: boolean): void {
  isMotionReduced = isEnabled;
  listeners.forEach((listener) => listener());
}

function addListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

void AccessibilityInfo.isReduceMotionEnabled().then(updateReducedMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', updateReducedMotion);

export function useReducedMotion(): boolean {
  return useSyncExternalStore(addListener, () => isMotionReduced);
}
