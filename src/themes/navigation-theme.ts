import type { Theme } from '@react-navigation/native';
import type { Palette } from './palettes';
import { FONTS } from './typography';

export function createNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette.isDark,
    colors: {
      primary: palette.tones.positive.text,
      background: palette.background,
      card: palette.background,
      text: palette.text,
      border: palette.border,
      notification: palette.tones.negative.solid,
    },
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONTS.bold, fontWeight: 'normal' },
      heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    },
  };
}
