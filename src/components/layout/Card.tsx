import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADII, SPACING } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';

interface CardProps extends PropsWithChildren {
  /** Adds a status bar in this tone on the leading edge. */
  tone?: Tone;
}

export function Card({ tone, children }: CardProps) {
  const palette = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: palette.card }]}>
      {tone && (
        <View
          style={[styles.bar, { backgroundColor: palette.tones[tone].solid }]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  bar: { position: 'absolute', top: 0, bottom: 0, start: 0, width: 4 },
});
