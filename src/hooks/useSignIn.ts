import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { completeSignIn, createSignInUrl } from '../api/signIn';
import { openSignInPage, type SignInReturn } from '../device/signInBrowser';

export function useStartSignIn(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const params = await openSignInPage(await createSignInUrl());
      if (params) router.navigate({ pathname: '/auth-return', params });
    },
  });
}

/** Returns true once the sign-in has succeeded or failed. */
export function useCompleteSignIn({ state, code }: SignInReturn): boolean {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    void completeSignIn({ state, code }).then(() => setIsSettled(true));
  }, [state, code]);
  return isSettled;
}
