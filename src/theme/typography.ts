import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { StyleSheet } from 'react-native';

// One family per weight: Android does not select a weight within a font loaded at run time.
export const FONT_FILES = {
  JakartaMedium: PlusJakartaSans_500Medium,
  JakartaBold: PlusJakartaSans_700Bold,
  JakartaExtraBold: PlusJakartaSans_800ExtraBold,
};

export const TEXT_STYLES = StyleSheet.create({
  code: { fontFamily: 'JakartaExtraBold', fontSize: 40, lineHeight: 48, letterSpacing: 4 },
  display: { fontFamily: 'JakartaExtraBold', fontSize: 30, lineHeight: 38 },
  title: { fontFamily: 'JakartaExtraBold', fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: 'JakartaExtraBold', fontSize: 18, lineHeight: 24 },
  label: { fontFamily: 'JakartaBold', fontSize: 15, lineHeight: 21 },
  body: { fontFamily: 'JakartaMedium', fontSize: 15, lineHeight: 22 },
  smallLabel: { fontFamily: 'JakartaBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'JakartaMedium', fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: 'JakartaBold', fontSize: 11, lineHeight: 15 },
});

export type TextVariant = keyof typeof TEXT_STYLES;
