import Hand from 'lucide-react-native/icons/hand';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useLiveCountValue } from '../../hooks/useLiveCountValue';
import { usePalette } from '../../hooks/usePalette';
import { isEveryoneHere } from '../../redux/selectors/live-count-selectors';
import { selectRadioProblem } from '../../redux/selectors/prompt-selectors';
import type { LiveRound } from '../../redux/selectors/round-selectors';
import { SPACING } from '../../themes/metrics';
import { Chip } from '../feedback/Chip';
import { ThemedText } from '../text/ThemedText';
import { CountdownRing } from './CountdownRing';

/** Larger counts do not fit the ring at the display size. */
const MAX_DISPLAY_COUNT = 999;
const MAX_COMPACT_DISPLAY_COUNT = 99;

interface CheckInCountProps {
  groupId: string;
  manualCount: number;
  color: string;
}

export const LiveCounter = memo(function LiveCounterView({
  groupId,
  endsAt,
}: Pick<LiveRound, 'groupId' | 'endsAt'>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isComplete = useLiveCountValue(groupId, isEveryoneHere);
  const manualCount = useLiveCountValue(groupId, totals => totals.manualCount);
  const hasRadio = useAppSelector(selectRadioProblem) === null;
  return (
    <View style={styles.centered}>
      <CountdownRing
        endsAt={endsAt}
        isSearching={hasRadio && !isComplete}
        fillColor={isComplete ? palette.accent : palette.card}
      >
        <CheckInCount
          groupId={groupId}
          manualCount={manualCount}
          color={isComplete ? palette.onAccent : palette.text}
        />
      </CountdownRing>
      {/* Both are one height, so that the first manual mark moves no row below. */}
      {manualCount > 0 ? (
        <Chip
          label={t('capture.manualCount', { count: manualCount })}
          tone="positive"
          icon={Hand}
        />
      ) : (
        <ThemedText variant="chip" isMuted isCentered style={styles.hint}>
          {t('capture.keepOpen')}
        </ThemedText>
      )}
    </View>
  );
});

/** The only part of the ring that renders on each check-in. */
function CheckInCount({ groupId, manualCount, color }: CheckInCountProps) {
  const { t } = useTranslation();
  const checkInCount = useLiveCountValue(
    groupId,
    totals => totals.checkInCount,
  );
  const attendeeCount = useLiveCountValue(
    groupId,
    totals => totals.attendeeCount,
  );
  const maxDisplayCount = useIsCompactHeight()
    ? MAX_COMPACT_DISPLAY_COUNT
    : MAX_DISPLAY_COUNT;
  return (
    <View
      accessible
      role="group"
      aria-label={t('capture.countSummary', { checkInCount, attendeeCount })}
      style={styles.centered}
    >
      <View style={styles.count}>
        <ThemedText
          variant={attendeeCount > maxDisplayCount ? 'figure' : 'display'}
          color={color}
        >
          {checkInCount}
        </ThemedText>
        {manualCount > 0 && (
          <ThemedText
            variant="heading"
            color={color}
            maxFontSizeMultiplier={1.2}
          >
            {t('capture.manualCountShort', { count: manualCount })}
          </ThemedText>
        )}
      </View>
      <ThemedText variant="label" color={color} maxFontSizeMultiplier={1.4}>
        {t('capture.ofTotal', { attendeeCount })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  count: {
    flexDirection: 'row',
    alignItems: 'baseline',
    marginVertical: -SPACING.xs,
  },
  hint: { paddingVertical: SPACING.xs },
});
