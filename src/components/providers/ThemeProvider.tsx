import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaletteContext } from '../../hooks/usePalette';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../themes/palettes';

export function ThemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}
