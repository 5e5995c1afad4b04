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
  return (
    <DonutChart
      accessibilityLabel={t('stats.sessionRate', { rate: rateText })}
      data={[
        { label: t('status.present'), count: presentCount },
        { label: t('status.absent'), count: absentCount },
      ]}
      labelKey="label"
      valueKey="count"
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
