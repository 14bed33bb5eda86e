import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLazyModule } from '../../hooks/useLazyModule';
import { LIGHT_PALETTE } from '../../theme/colors';

function importQrLibrary(): Promise<typeof import('react-native-qrcode-svg')> {
  return import('react-native-qrcode-svg');
}

export function QrCode({ value, size }: { value: string; size: number }): ReactNode {
  const SvgQrCode = useLazyModule(importQrLibrary)?.default;
  return (
    <View style={{ width: size, height: size }}>
      {SvgQrCode && <SvgQrCode value={value} size={size} color={LIGHT_PALETTE.text} />}
    </View>
  );
}
