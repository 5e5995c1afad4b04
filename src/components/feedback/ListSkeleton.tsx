import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import { usePalette } from '../../hooks/usePalette';
import { RADII, SPACING } from '../../themes/metrics';

export function ListSkeleton() {
  const { t } = useTranslation();
  const { Skeleton } = useDevice().views;
  const palette = usePalette();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton
        backgroundColor={palette.tones.neutral.tint}
        highlightColor={palette.card}
      >
        <View>
          <View style={styles.row} />
          <View style={styles.row} />
          <View style={styles.row} />
        </View>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 80, marginBottom: SPACING.sm, borderRadius: RADII.card },
});
