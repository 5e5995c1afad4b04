import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { ICON_SIZES, SPACING } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';
import { ThemedText } from '../text/ThemedText';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Chip({ label, tone = 'neutral', icon: Icon }: ChipProps) {
  const colors = usePalette().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors.tint }]}>
      {Icon && <Icon color={colors.text} size={ICON_SIZES.small} />}
      <ThemedText variant="chip" color={colors.text} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.lg,
  },
  label: { flexShrink: 1 },
});
