import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getSecureStorage } from '../device/storage';

type SessionState = {
  token: string | null;
  /** The PKCE values of the sign-in in progress. */
  signInAttempt: { state: string; verifier: string } | null;
  /** Why the last sign-in failed or the last session ended, for the sign-in screen. */
  signInMessage: string | null;
  /** The code from a class link, kept until its user has signed in. */
  linkedClassCode: string | null;
  selectedClassId: string | null;
};

const SIGNED_OUT_STATE: SessionState = {
  token: null,
  signInAttempt: null,
  signInMessage: null,
  linkedClassCode: null,
  selectedClassId: null,
};

export const useSessionStore = create(
  persist(() => SIGNED_OUT_STATE, {
    name: 'upnod.session',
    storage: createJSONStorage(getSecureStorage),
    partialize: (state) => ({ ...state, signInMessage: null }),
  }),
);

/** Subscribers to the token then wipe the caches and close the socket. */
export function endSession(signInMessage: string | null = null): void {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, signInMessage });
}

export function selectClass(selectedClassId: string): void {
  useSessionStore.setState({ selectedClassId });
}

export function setLinkedClassCode(linkedClassCode: string | null): void {
  useSessionStore.setState({ linkedClassCode });
}
