import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ATTENDANCE_STATUSES,
  type AttendanceStatus,
} from '../../domain/attendance/mark';
import type { SessionRow } from '../../domain/attendance/session-rows';
import type { Person } from '../../domain/people';
import { usePalette } from '../../hooks/usePalette';
import type { SetStatus } from '../../hooks/useStatusSetter';
import { formatPersonName, formatPersonNote } from '../../i18n/person-name';
import { ICON_SIZES, RADII } from '../../themes/metrics';
import { Touchable } from '../buttons/Touchable';
import { PersonRow } from '../people/PersonRow';
import { STATUS_APPEARANCES } from './status-appearance';

interface StatusRowProps extends SessionRow<Person> {
  onSetStatus: SetStatus;
}

interface StatusOptionProps {
  userId: string;
  name: string;
  status: AttendanceStatus;
  isSelected: boolean;
  onSetStatus: SetStatus;
}

export const StatusRow = memo(function StatusRowView({
  person,
  status,
  source,
  onSetStatus,
}: StatusRowProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const name = formatPersonName(t, person);
  const details = [
    t(status ? `status.${status}` : 'session.unmarked'),
    source === 'manual' && t('session.manual'),
    formatPersonNote(t, person),
  ];

  return (
    <PersonRow name={name} details={details}>
      {person.kind !== 'unknown' && (
        <View
          role="radiogroup"
          style={[styles.options, { backgroundColor: palette.field }]}
        >
          {ATTENDANCE_STATUSES.map(option => (
            <StatusOption
              key={option}
              userId={person.userId}
              name={name}
              status={option}
              isSelected={option === status}
              onSetStatus={onSetStatus}
            />
          ))}
        </View>
      )}
    </PersonRow>
  );
});

/** Memoized, because a close changes one option in every row at once. */
const StatusOption = memo(function StatusOptionView({
  userId,
  name,
  status,
  isSelected,
  onSetStatus,
}: StatusOptionProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { tone, icon: Icon } = STATUS_APPEARANCES[status];
  const colors = palette.tones[tone];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`session.mark.${status}`, { name })}
      onPress={() => !isSelected && onSetStatus(userId, status)}
      style={[
        styles.option,
        isSelected && {
          backgroundColor: colors.tint,
          borderColor: colors.solid,
        },
      ]}
    >
      <Icon
        color={isSelected ? colors.text : palette.mutedText}
        size={ICON_SIZES.medium}
        strokeWidth={isSelected ? 3 : 1.5}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  options: { flexDirection: 'row', borderRadius: RADII.pill },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
