// The app's dev entry point: the production routes, inside the local push gateway.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { PushGatewayContext } from '../src/device/pushGateway';
import { createBannerPushGateway } from './push/bannerPushGateway';

const pushGateway = createBannerPushGateway(process.env.EXPO_PUBLIC_DEV_PUSH_URL ?? '');

// Exported, so that Fast Refresh can update the route context.
export function DevApp(): ReactNode {
  return (
    <PushGatewayContext value={pushGateway}>
      <ExpoRoot context={require.context('../app')} />
    </PushGatewayContext>
  );
}

registerRootComponent(DevApp);
