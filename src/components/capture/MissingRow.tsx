import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { Person } from '../../domain/people';
import { useAppSelector } from '../../hooks/useAppSelector';
import { usePalette } from '../../hooks/usePalette';
import type { SetStatus } from '../../hooks/useStatusSetter';
import { formatPersonName, formatPersonNote } from '../../i18n/person-name';
import { selectIsMarkedPresent } from '../../redux/selectors/live-count-selectors';
import { RADII, SPACING } from '../../themes/metrics';
import { Touchable } from '../buttons/Touchable';
import { BannerButton } from '../feedback/Banner';
import { PersonRow } from '../people/PersonRow';

interface MissingRowProps {
  person: Person;
  sessionId: string;
  /** Null while this phone does not know the session, and so cannot edit it. */
  onSetStatus: SetStatus | null;
}

/** A marked row stays in the list and offers Undo, so that a wrong tap is seen and corrected. */
export const MissingRow = memo(function MissingRowView({
  person,
  sessionId,
  onSetStatus,
}: MissingRowProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isMarked = useAppSelector(state =>
    selectIsMarkedPresent(state, sessionId, person),
  );
  const name = formatPersonName(t, person);
  const details = [formatPersonNote(t, person)];

  if (!onSetStatus || person.kind === 'unknown') {
    return <PersonRow name={name} details={details} />;
  }

  if (isMarked) {
    return (
      <View
        style={[styles.row, { backgroundColor: palette.tones.positive.tint }]}
      >
        <PersonRow
          name={name}
          details={[t('capture.markedPresent')]}
          tone="positive"
        >
          <BannerButton
            label={t('capture.undo')}
            accessibleName={t('capture.undoFor', { name })}
            onPress={() => onSetStatus(person.userId, null)}
          />
        </PersonRow>
      </View>
    );
  }

  return (
    <Touchable
      aria-label={t('session.mark.present', { name })}
      onPress={() => {
        onSetStatus(person.userId, 'present');
        AccessibilityInfo.announceForAccessibility(
          t('capture.markedAnnouncement', { name }),
        );
      }}
      style={[styles.row, { backgroundColor: palette.card }]}
    >
      <View aria-hidden>
        <PersonRow name={name} details={details}>
          <View style={[styles.checkbox, { borderColor: palette.mutedText }]} />
        </PersonRow>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  checkbox: {
    marginEnd: SPACING.sm,
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
  },
});
