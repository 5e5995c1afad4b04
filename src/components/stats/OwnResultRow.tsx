import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { OwnResult } from '../../redux/selectors/statistics-selectors';
import { SPACING } from '../../themes/metrics';
import { StatusChip } from '../sessions/StatusChip';
import { ThemedText } from '../text/ThemedText';

export const OwnResultRow = memo(function OwnResultRowView({
  session,
  status,
}: Pick<OwnResult, 'session' | 'status'>) {
  const { formatDateTime } = useTimeFormat();
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.text}>
        <ThemedText variant="label">{session.title}</ThemedText>
        <ThemedText variant="caption" isMuted>
          {formatDateTime(session.scheduledAt, session.timeZone)}
        </ThemedText>
      </View>
      <StatusChip status={status} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
  },
  text: { flex: 1 },
});
