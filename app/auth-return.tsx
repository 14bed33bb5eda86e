import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '../src/components/ui/Screen';
import { LoadingMessage } from '../src/components/ui/StatusMessage';
import type { SignInReturn } from '../src/device/signInBrowser';
import { useCompleteSignIn } from '../src/hooks/useSignIn';

/** Where the server sends the browser after Google's account chooser. */
export default function AuthReturnRoute(): ReactNode {
  const isSettled = useCompleteSignIn(useLocalSearchParams<SignInReturn>());
  if (isSettled) return <Redirect href="/" />;
  return (
    <Screen title="Signing in">
      <LoadingMessage label="Checking your school account…" />
    </Screen>
  );
}
