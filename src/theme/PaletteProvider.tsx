import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppearanceStore } from '../stores/appearanceStore';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './colors';

const PaletteContext = createContext(LIGHT_PALETTE);

/** Provides the palette chosen in Settings, or the one that matches the system. */
export function PaletteProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <PaletteContext value={scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE}>
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
