import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes/metrics';
import { ThemedText } from './ThemedText';

interface SectionTitleProps {
  title: string;
  count?: number;
}

export function SectionTitle({ title, count }: SectionTitleProps) {
  return (
    <View style={styles.row}>
      <ThemedText role="heading" variant="heading" style={styles.title}>
        {title}
      </ThemedText>
      {count !== undefined && (
        <ThemedText variant="label" isMuted>
          {count}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
