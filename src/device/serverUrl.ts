import { Platform } from 'react-native';

/** The web app is served by the server itself; a phone build needs the address compiled in. */
export function getServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error('EXPO_PUBLIC_SERVER_URL must be set when building the iOS or Android app.');
}
