import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLiveCountSnapshot } from '../../hooks/useLiveCountSnapshot';
import { SPACING } from '../../themes/metrics';
import type { GroupParams } from '../../types/navigation';
import { ThemedText } from '../text/ThemedText';
import { ArrivalStrip, isFlagged } from './ArrivalStrip';

const UPDATE_INTERVAL_MS = 400;

/** The names found, latest first. Flagged ones have their own strip, so that they stay in view. */
export const Arrivals = memo(function ArrivalsView({ groupId }: GroupParams) {
  const { t } = useTranslation();
  const { snapshot } = useLiveCountSnapshot(groupId, UPDATE_INTERVAL_MS);
  const { arrivals } = snapshot;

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
    <>
      <ArrivalStrip
        label={t('capture.found')}
        arrivals={arrivals.filter(arrival => !isFlagged(arrival))}
      />
      <ArrivalStrip
        label={t('capture.flagged')}
        arrivals={arrivals.filter(isFlagged)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  placeholder: { paddingVertical: SPACING.sm },
});
