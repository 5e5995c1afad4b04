import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { formatPersonName } from '../../i18n/person-name';
import type { Arrival } from '../../redux/selectors/live-count-selectors';
import { RADII, SPACING } from '../../themes/metrics';
import { ThemedText } from '../text/ThemedText';

type ArrivalNameProps = Pick<
  Arrival,
  'person' | 'isNewPhone' | 'isMarkedAbsent'
>;

interface ArrivalStripProps {
  label: string;
  arrivals: readonly Arrival[];
}

export const isFlagged = (arrival: ArrivalNameProps) =>
  arrival.isNewPhone || arrival.isMarkedAbsent;

// Names are prepended. With keys by member, the list would keep rendering the names that
// have moved off screen; with keys by index, it only changes the text of the visible cells.
const getIndexKey = (_arrival: Arrival, index: number) => String(index);

function renderArrival({ item }: ListRenderItemInfo<Arrival>) {
  return (
    <ArrivalName
      person={item.person}
      isNewPhone={item.isNewPhone}
      isMarkedAbsent={item.isMarkedAbsent}
    />
  );
}

export function ArrivalStrip({ label, arrivals }: ArrivalStripProps) {
  return (
    arrivals.length > 0 && (
      <FlatList
        horizontal
        role="list"
        aria-label={label}
        data={arrivals}
        keyExtractor={getIndexKey}
        renderItem={renderArrival}
        initialNumToRender={4}
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      />
    )
  );
}

const ArrivalName = memo(function ArrivalNameView(arrival: ArrivalNameProps) {
  const { t } = useTranslation();
  const colors =
    usePalette().tones[isFlagged(arrival) ? 'warning' : 'positive'];
  const parts = [
    formatPersonName(t, arrival.person),
    arrival.isNewPhone && t('capture.newPhone'),
    arrival.isMarkedAbsent && t('capture.markedAbsent'),
  ];
  return (
    <View
      role="listitem"
      style={[styles.name, { backgroundColor: colors.tint }]}
    >
      <ThemedText variant="smallLabel" color={colors.text}>
        {parts.filter(Boolean).join(' · ')}
      </ThemedText>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
  },
  name: {
    marginEnd: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
