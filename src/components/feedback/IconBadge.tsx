import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADII } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';

interface IconBadgeProps {
  icon: LucideIcon;
  tone: Tone;
  size: number;
}

export function IconBadge({ icon: Icon, tone, size }: IconBadgeProps) {
  const colors = usePalette().tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: colors.tint },
      ]}
    >
      <Icon color={colors.text} size={size * 0.46} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
