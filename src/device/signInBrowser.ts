import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export const SIGN_IN_PLATFORM = Platform.OS === 'web' ? 'web' : 'native';

export type SignInReturn = { state?: string; code?: string; error?: string };

/** Resolves with the return URL's parameters, or null after a page redirect or a dismissal. */
export async function openSignInPage(url: string): Promise<SignInReturn | null> {
  if (Platform.OS === 'web') {
    window.location.assign(url);
    return null;
  }
  // An ephemeral session leaves no Google cookie behind for the next user of a shared iPad.
  const result = await openAuthSessionAsync(url, Linking.createURL('auth-return'), {
    preferEphemeralSession: true,
  });
  return result.type === 'success' ? Object.fromEntries(new URL(result.url).searchParams) : null;
}
