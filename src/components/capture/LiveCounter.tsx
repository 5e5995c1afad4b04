import Hand from 'lucide-react-native/icons/hand';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLiveCountValue } from '../../hooks/useLiveCountValue';
import { usePalette } from '../../hooks/usePalette';
import { isEveryoneHere } from '../../redux/selectors/live-count-selectors';
import { selectRadioProblem } from '../../redux/selectors/prompt-selectors';
import type { LiveRound } from '../../redux/selectors/round-selectors';
import { SPACING } from '../../themes/metrics';
import { Chip } from '../feedback/Chip';
import { ThemedText } from '../text/ThemedText';
import { CountdownRing } from './CountdownRing';

/** A longer count does not fit the ring at the display size. */
const MAX_DISPLAY_COUNT = 999;

interface CheckInCountProps {
  groupId: string;
  color: string;
}

export const LiveCounter = memo(function LiveCounterView({
  groupId,
  endsAt,
}: Pick<LiveRound, 'groupId' | 'endsAt'>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isComplete = useLiveCountValue(groupId, isEveryoneHere);
  const manualCount = useLiveCountValue(groupId, count => count.manualCount);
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
function CheckInCount({ groupId, color }: CheckInCountProps) {
  const { t } = useTranslation();
  const checkInCount = useLiveCountValue(groupId, count => count.checkInCount);
  const attendeeCount = useLiveCountValue(
    groupId,
    count => count.attendeeCount,
  );
  return (
    <View
      accessible
      role="group"
      aria-label={t('capture.countSummary', { checkInCount, attendeeCount })}
      style={styles.centered}
    >
      <ThemedText
        variant={checkInCount > MAX_DISPLAY_COUNT ? 'figure' : 'display'}
        color={color}
        style={styles.count}
      >
        {checkInCount}
      </ThemedText>
      <ThemedText variant="label" color={color} maxFontSizeMultiplier={1.4}>
        {t('capture.ofTotal', { attendeeCount })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  count: { marginVertical: -SPACING.xs },
  hint: { paddingVertical: SPACING.xs },
});
