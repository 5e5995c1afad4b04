import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import type { Palette } from '../../themes/palettes';
import { FONTS, TEXT_STYLES } from '../../themes/typography';

/** For a chart on a card. */
export function createChartTheme(palette: Palette): CartesianChartTheme {
  return {
    background: palette.card,
    plotBackground: palette.card,
    grid: palette.border,
    axis: palette.border,
    text: palette.text,
    mutedText: palette.mutedText,
    series: [palette.accent],
    typography: {
      fontFamily: FONTS.regular,
      axisLabelSize: TEXT_STYLES.chip.fontSize,
    },
  };
}
