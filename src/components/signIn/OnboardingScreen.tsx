import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { isolateName } from '../../format/names';
import { useAccount } from '../../hooks/useAccount';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';

type Props = {
  title: string;
  /** True when this is the user's home. It then offers Settings instead of Back. */
  isHome: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of the Join and Create screens. */
export function OnboardingScreen({ isHome, ...screenProps }: Props): ReactNode {
  const { user } = useAccount();
  return (
    <Screen
      {...screenProps}
      subtitle={`Signed in as ${isolateName(user.displayName)}`}
      exit={isHome ? undefined : 'back'}
      action={
        isHome && (
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.push('/settings')}
          />
        )
      }
    />
  );
}
