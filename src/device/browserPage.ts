import { Platform } from 'react-native';

/**
 * A browser keeps covered tabs in the document, where the keyboard could reach them. Unlike
 * `display: none`, this hides them without discarding their layout.
 */
export const COVERED_SCREEN_STYLE: object =
  Platform.OS === 'web' ? { contentVisibility: 'hidden' } : {};

export function setPageTitle(title: string): void {
  if (Platform.OS === 'web') document.title = `${title} · Upnod`;
}

/** Makes the browser's scroll bars, focus rings and date picker follow the app's theme. */
export function setPageColorScheme(scheme: 'light' | 'dark'): void {
  if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
}

/** React Native Web activates only buttons with Space; other roles need these props. */
export function createSpaceKeyProps(activate: () => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      activate();
    },
  };
}

/** Makes the browser ask before a reload or a closed tab. Returns the function that stops it. */
export function confirmPageUnload(): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  const preventUnload = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
}

/**
 * Cancels the browser's Back and calls `onBack`. The router applies Back as a reset of its root
 * state, which a screen cannot prevent. Returns the function that stops it.
 */
export function interceptBrowserBack(onBack: () => void): (() => void) | undefined {
  if (Platform.OS !== 'web' || !window.navigation) return undefined;
  const cancelBack = (event: NavigateEvent): void => {
    const isBack =
      event.navigationType === 'traverse' &&
      event.destination.index < (window.navigation.currentEntry?.index ?? 0);
    if (!isBack || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  };
  window.navigation.addEventListener('navigate', cancelBack);
  return () => window.navigation.removeEventListener('navigate', cancelBack);
}
