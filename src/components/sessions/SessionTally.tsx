import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ATTENDANCE_STATUSES } from '../../domain/attendance/mark';
import type { Tally } from '../../domain/attendance/statistics';
import { usePalette } from '../../hooks/usePalette';
import { SPACING } from '../../themes/metrics';
import { RateDonut } from '../stats/RateDonut';
import { ThemedText } from '../text/ThemedText';

interface SessionTallyProps {
  tally: Tally;
  /** Only a closed session has a rate. */
  hasRate: boolean;
}

export function SessionTally({ tally, hasRate }: SessionTallyProps) {
  const { t } = useTranslation();
  const { positive, negative } = usePalette().tones;
  return (
    <View style={styles.row}>
      {ATTENDANCE_STATUSES.map(status => {
        const count = tally[`${status}Count`];
        return (
          <View
            key={status}
            accessible
            role="group"
            aria-label={t(`session.${status}Count`, { count })}
            style={styles.figure}
          >
            <ThemedText
              variant="figure"
              color={status === 'present' ? positive.text : negative.text}
            >
              {count}
            </ThemedText>
            <ThemedText variant="caption" isMuted>
              {t(`status.${status}`)}
            </ThemedText>
          </View>
        );
      })}
      {hasRate && (
        <View style={styles.chart}>
          <RateDonut {...tally} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  figure: { flexGrow: 1 },
  // The chart brings its own padding.
  chart: { margin: -SPACING.sm },
});
