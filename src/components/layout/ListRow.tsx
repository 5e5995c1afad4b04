import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes/metrics';
import { ThemedText } from '../text/ThemedText';

interface ListRowProps extends PropsWithChildren {
  leading?: ReactNode;
  title: string;
  caption: string;
}

/** A title above its caption, with `children` at the trailing edge. */
export function ListRow({ leading, title, caption, children }: ListRowProps) {
  return (
    <View role="listitem" style={styles.row}>
      {leading}
      <View accessible style={styles.text}>
        <ThemedText variant="label">{title}</ThemedText>
        {caption !== '' && (
          <ThemedText variant="caption" isMuted>
            {caption}
          </ThemedText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
  },
  text: { flex: 1 },
});
