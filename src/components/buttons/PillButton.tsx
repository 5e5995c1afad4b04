import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import {
  CONTROL_HEIGHT,
  ICON_SIZES,
  MIN_TARGET_SIZE,
  SPACING,
} from '../../themes/metrics';
import type { Palette } from '../../themes/palettes';
import { ThemedText } from '../text/ThemedText';
import { Touchable } from './Touchable';

type PillVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'onTint';

export interface PillButtonProps {
  label: string;
  /** For screen readers, where `label` alone is ambiguous. */
  accessibleName?: string;
  icon?: LucideIcon;
  variant?: PillVariant;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

function getPillColors(palette: Palette, variant: PillVariant) {
  const { neutral, negative, positive } = palette.tones;
  return {
    primary: { backgroundColor: palette.accent, color: palette.onAccent },
    secondary: { backgroundColor: neutral.tint, color: palette.text },
    danger: { backgroundColor: negative.tint, color: negative.text },
    plain: { backgroundColor: 'transparent', color: positive.text },
    onTint: { backgroundColor: palette.background, color: palette.text },
  }[variant];
}

export function PillButton({
  label,
  accessibleName = label,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  onPress,
}: PillButtonProps) {
  const { backgroundColor, color } = getPillColors(usePalette(), variant);
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.pill,
        { backgroundColor },
        isCompact && styles.compact,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {Icon && !isLoading && <Icon color={color} size={ICON_SIZES.medium} />}
      <ThemedText
        variant={isCompact ? 'smallLabel' : 'label'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: CONTROL_HEIGHT / 2,
  },
  compact: { minHeight: MIN_TARGET_SIZE },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
