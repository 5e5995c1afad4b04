import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';
import { ThemedText } from '../text/ThemedText';
import { Avatar } from './Avatar';

interface PersonRowProps extends PropsWithChildren {
  name: string;
  /** Shown under the name. Falsy entries are left out. */
  details?: readonly (string | false | null)[];
  tone?: Tone;
}

/** An avatar and a name, with `children` at the trailing edge. */
export function PersonRow({
  name,
  details = [],
  tone,
  children,
}: PersonRowProps) {
  const caption = details.filter(Boolean).join(' · ');
  return (
    <View role="listitem" style={styles.row}>
      <Avatar name={name} tone={tone} />
      <View accessible style={styles.text}>
        <ThemedText variant="label">{name}</ThemedText>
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
