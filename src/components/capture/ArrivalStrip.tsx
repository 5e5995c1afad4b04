import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { useLiveCountSnapshot } from '../../hooks/useLiveCountSnapshot';
import { usePalette } from '../../hooks/usePalette';
import { formatPersonName } from '../../i18n/person-name';
import type { Arrival } from '../../redux/selectors/live-count-selectors';
import { RADII, SPACING } from '../../themes/metrics';
import type { GroupParams } from '../../types/navigation';
import { ThemedText } from '../text/ThemedText';

const UPDATE_INTERVAL_MS = 400;

const getArrivalKey = ({ person }: Arrival) => String(person.memberNumber);

function renderArrival({ item }: ListRenderItemInfo<Arrival>) {
  return (
    <ArrivalName
      person={item.person}
      isNewPhone={item.isNewPhone}
      isMarkedAbsent={item.isMarkedAbsent}
    />
  );
}

/** The names whose phones have been found, latest first. */
export const ArrivalStrip = memo(function ArrivalStripView({
  groupId,
}: GroupParams) {
  const { t } = useTranslation();
  const { snapshot } = useLiveCountSnapshot(groupId, UPDATE_INTERVAL_MS);
  const arrivals = snapshot.arrivals.filter(({ via }) => via === 'checkIn');

  if (arrivals.length === 0) {
    return (
      <ThemedText
        variant="caption"
        isMuted
        isCentered
        style={styles.placeholder}
      >
        {t('capture.foundEmpty')}
      </ThemedText>
    );
  }
  return (
    <FlatList
      horizontal
      role="list"
      aria-label={t('capture.found')}
      data={arrivals}
      keyExtractor={getArrivalKey}
      renderItem={renderArrival}
      initialNumToRender={5}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
});

const ArrivalName = memo(function ArrivalNameView({
  person,
  isNewPhone,
  isMarkedAbsent,
}: Pick<Arrival, 'person' | 'isNewPhone' | 'isMarkedAbsent'>) {
  const { t } = useTranslation();
  const { positive, warning } = usePalette().tones;
  const colors = isNewPhone || isMarkedAbsent ? warning : positive;
  const parts = [
    formatPersonName(t, person),
    isNewPhone && t('capture.newPhone'),
    isMarkedAbsent && t('capture.markedAbsent'),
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
  content: { paddingStart: SPACING.lg, paddingEnd: SPACING.sm },
  placeholder: { paddingVertical: SPACING.sm },
  name: {
    marginEnd: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
