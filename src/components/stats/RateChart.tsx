import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import type { SessionTally } from '../../domain/attendance/statistics';
import { usePalette } from '../../hooks/usePalette';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { formatRate } from '../../i18n/rate-format';
import { MAX_CONTENT_WIDTH, SPACING } from '../../themes/metrics';
import { ThemedText } from '../text/ThemedText';
import { createChartTheme } from './chart-theme';

const CHART_HEIGHT = 170;
const MAX_BAR_COUNT = 16;
/** The padding of the screen and of the card, less the chart's negative margin. */
const SIDE_INSET = 2 * SPACING.lg - SPACING.sm;

interface RateChartProps {
  /** In time order. */
  sessions: readonly SessionTally[];
}

export const RateChart = memo(function RateChartView({
  sessions,
}: RateChartProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDay } = useTimeFormat();
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  // An estimate until onLayout, so that the chart is in the screen's first frame.
  const [width, setWidth] = useState(Math.round(contentWidth - 2 * SIDE_INSET));
  // Keyed by index, since several sessions can share a day.
  const bars = sessions
    .slice(-MAX_BAR_COUNT)
    .map(({ session, rate }, index) => ({
      index,
      rate,
      day: formatDay(session.scheduledAt, session.timeZone),
    }));

  return (
    <View>
      <ThemedText variant="smallLabel" isMuted>
        {bars.length < sessions.length
          ? t('stats.latestSessions', { count: bars.length })
          : t('stats.bySession')}
      </ThemedText>
      <View
        style={styles.chart}
        onLayout={event => setWidth(Math.round(event.nativeEvent.layout.width))}
      >
        {width > 0 && (
          <BarChart
            accessibilityLabel={bars
              .map(({ day, rate }) => `${day}: ${formatRate(t, rate)}`)
              .join(', ')}
            data={bars}
            xKey="index"
            yKey="rate"
            width={width}
            height={CHART_HEIGHT}
            yDomain={[0, 100]}
            yTickCount={3}
            barRadius={3}
            legend={false}
            formatXLabel={index => bars[Number(index)]?.day ?? ''}
            formatYLabel={rate => t('stats.rate', { rate })}
            theme={createChartTheme(palette)}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // The chart brings its own side padding.
  chart: { height: CHART_HEIGHT, marginHorizontal: -SPACING.sm },
});
