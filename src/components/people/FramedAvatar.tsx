import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Person } from '../../../contract/common';
import { getServerUrl } from '../../device/serverUrl';
import { usePalette } from '../../theme/PaletteProvider';
import { IconDisc } from '../ui/Icon';

const FRAME_INSET_RATIO = 0.08;

type Props = { person: Pick<Person, 'avatarUrl' | 'frameUrl'> | null; size?: number };

/** Decorative, since a name always accompanies it. `person` is null for a deleted account. */
export function FramedAvatar({ person, size = 44 }: Props): ReactNode {
  const backgroundColor = usePalette().tints.link;
  if (!person) return <IconDisc name="person-outline" size={size} />;

  const { avatarUrl, frameUrl } = person;
  const margin = frameUrl ? size * FRAME_INSET_RATIO : 0;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Image
        source={getServerUrl() + avatarUrl}
        style={{ flex: 1, margin, borderRadius: size / 2, backgroundColor }}
      />
      {frameUrl !== null && (
        <Image source={getServerUrl() + frameUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
