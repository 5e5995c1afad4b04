import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { usePalette } from '../../hooks/usePalette';
import { RADII, SPACING } from '../../themes/metrics';
import { Logo } from '../brand/Logo';
import { ThemedText } from '../text/ThemedText';
import { Touchable } from './Touchable';

const DIAMETER = 92;
const COMPACT_DIAMETER = 68;

interface RoundButtonProps {
  label: string;
  isLoading?: boolean;
  onPress(): void;
}

export function RoundButton({
  label,
  isLoading = false,
  onPress,
}: RoundButtonProps) {
  const palette = usePalette();
  const isCompact = useIsCompactHeight();
  const diameter = isCompact ? COMPACT_DIAMETER : DIAMETER;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact]}
    >
      <View
        style={[
          styles.circle,
          {
            width: diameter,
            height: diameter,
            backgroundColor: palette.accent,
            borderColor: palette.tones.positive.tint,
          },
        ]}
      >
        {isLoading ? (
          <ActivityIndicator color={palette.onAccent} />
        ) : (
          <Logo size={diameter * 0.56} color={palette.onAccent} />
        )}
      </View>
      <ThemedText variant="label" style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.xs,
  },
  compact: { flexDirection: 'row', gap: SPACING.md },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 6,
  },
  label: { flexShrink: 1 },
});
