import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Layout';

const LOGO_IMAGE: number = require('../../../assets/logo.png');

export function LogoMark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Image source={LOGO_IMAGE} style={{ width: size, height: size }} />
    </View>
  );
}

export function Wordmark(): ReactNode {
  return (
    <Row>
      <LogoMark size={36} />
      <AppText variant="title">Upnod</AppText>
    </Row>
  );
}
