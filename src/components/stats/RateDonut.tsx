import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { DonutChart } from 'react-native-chart-kit/v2';
import type { Tally } from '../../domain/attendance/statistics';
import { usePalette } from '../../hooks/usePalette';
import { formatRate } from '../../i18n/rate-format';
import { ThemedText } from '../text/ThemedText';
import { createChartTheme } from './chart-theme';

/** The library's minimum height. */
const CHART_SIZE = 120;

export const RateDonut = memo(function RateDonutView({
  presentCount,
  absentCount,
  rate,
}: Tally) {
  const { t } = useTranslation();
  const palette = usePalette();
  const rateText = formatRate(t, rate);
  const { positive, negative } = palette.tones;
  const slices =
    rate === null
      ? [{ size: 1, color: palette.border }]
      : [
          { size: presentCount, color: positive.solid },
          { size: absentCount, color: negative.solid },
        ];
  return (
    <DonutChart
      accessibilityLabel={t('stats.sessionRate', { rate: rateText })}
      data={slices}
      valueKey="size"
      colorKey="color"
      width={CHART_SIZE}
      height={CHART_SIZE}
      innerRadiusRatio={0.78}
      legend={false}
      theme={createChartTheme(palette)}
      centerLabel={
        <ThemedText variant="smallLabel" maxFontSizeMultiplier={1.1}>
          {rateText}
        </ThemedText>
      }
    />
  );
});
