import * as Crypto from 'expo-crypto';

import { getServerUrl } from '../device/serverUrl';
import { SIGN_IN_PLATFORM, type SignInReturn } from '../device/signInBrowser';
import { endSession, useSessionStore } from '../stores/sessionStore';
import { fetchAccount } from './account';
import { sendRequest } from './client';
import { queryClient } from './queryClient';

// Android can deliver one return twice: as the browser's result and as a deep link.
let lastCompletion: { state: string | undefined; promise: Promise<void> } | undefined;

/** Stores a new PKCE attempt, and returns the URL that starts it. */
export async function createSignInUrl(): Promise<string> {
  const state = Crypto.randomUUID();
  const verifier = Crypto.randomUUID() + Crypto.randomUUID();
  const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  const challenge = digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');

  useSessionStore.setState({ signInAttempt: { state, verifier }, signInMessage: null });
  const query = new URLSearchParams({ challenge, state, platform: SIGN_IN_PLATFORM });
  return `${getServerUrl()}/api/auth/google/start?${query}`;
}

/** Exchanges the returned code for a session, once. A failure is stored for the sign-in screen. */
export function completeSignIn(signInReturn: SignInReturn): Promise<void> {
  if (!lastCompletion || lastCompletion.state !== signInReturn.state) {
    const promise = createSession(signInReturn).catch((error: Error) => {
      useSessionStore.setState({ signInMessage: error.message });
    });
    lastCompletion = { state: signInReturn.state, promise };
  }
  return lastCompletion.promise;
}

async function createSession({ state, code }: SignInReturn): Promise<void> {
  const { signInAttempt } = useSessionStore.getState();
  if (!signInAttempt || signInAttempt.state !== state || !code) {
    throw new Error("Sign-in wasn't finished. Try again.");
  }
  useSessionStore.setState({ signInAttempt: null });

  const body = await sendRequest('POST /auth/google/exchange', {
    body: { code, verifier: signInAttempt.verifier },
  });
  const { token } = await sendRequest('POST /auth/google', { body });
  useSessionStore.setState({ token });
  await queryClient.fetchQuery({ queryKey: ['account'], queryFn: fetchAccount });
}

/** Ends the session on this device at once, whether or not the server can be told. */
export function signOut(): void {
  sendRequest('POST /auth/sign-out').catch(() => undefined);
  endSession();
}
