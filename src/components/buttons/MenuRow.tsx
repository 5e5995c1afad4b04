import { ActivityIndicator, StyleSheet } from 'react-native';
import type { MenuItem } from '../../hooks/useDialog';
import { usePalette } from '../../hooks/usePalette';
import { CONTROL_HEIGHT, ICON_SIZES, SPACING } from '../../themes/metrics';
import { ThemedText } from '../text/ThemedText';
import { Touchable } from './Touchable';

interface MenuRowProps extends MenuItem {
  isLoading?: boolean;
}

export function MenuRow({
  label,
  icon: Icon,
  isDestructive = false,
  isLoading = false,
  onPress,
}: MenuRowProps) {
  const palette = usePalette();
  const color = isDestructive ? palette.tones.negative.text : palette.text;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={styles.row}
    >
      <Icon color={color} size={ICON_SIZES.medium} />
      <ThemedText variant="label" color={color} style={styles.label}>
        {label}
      </ThemedText>
      {isLoading && <ActivityIndicator color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: CONTROL_HEIGHT,
  },
  label: { flex: 1 },
});
