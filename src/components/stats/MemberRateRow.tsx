import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tally } from '../../domain/attendance/statistics';
import type { Person } from '../../domain/people';
import { formatPersonName, formatPersonNote } from '../../i18n/person-name';
import { formatAttendedSessions, formatRate } from '../../i18n/rate-format';
import { SPACING } from '../../themes/metrics';
import { PersonRow } from '../people/PersonRow';
import { ThemedText } from '../text/ThemedText';
import { RateBar } from './RateBar';

interface MemberRateRowProps extends Tally {
  member: Person;
}

export const MemberRateRow = memo(function MemberRateRowView({
  member,
  ...tally
}: MemberRateRowProps) {
  const { t } = useTranslation();
  return (
    <PersonRow
      name={formatPersonName(t, member)}
      details={[formatAttendedSessions(t, tally), formatPersonNote(t, member)]}
    >
      <View style={styles.rate}>
        <ThemedText variant="label" style={styles.figure}>
          {formatRate(t, tally.rate)}
        </ThemedText>
        <RateBar rate={tally.rate} />
      </View>
    </PersonRow>
  );
});

const styles = StyleSheet.create({
  rate: { minWidth: 60, gap: SPACING.xs },
  figure: { alignSelf: 'flex-end' },
});
