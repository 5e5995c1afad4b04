import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { getInitials } from '../../i18n/names';
import { RADII } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';
import { ThemedText } from '../text/ThemedText';

interface AvatarProps {
  name: string;
  tone?: Tone;
  isLarge?: boolean;
}

export const Avatar = memo(function AvatarView({
  name,
  tone = 'neutral',
  isLarge = false,
}: AvatarProps) {
  const colors = usePalette().tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        isLarge && styles.large,
        { backgroundColor: colors.tint, borderColor: colors.solid },
        tone !== 'neutral' && styles.outlined,
      ]}
    >
      <ThemedText
        variant={isLarge ? 'title' : 'smallLabel'}
        color={colors.text}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </ThemedText>
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  outlined: { borderWidth: 1 },
  large: { width: 80, height: 80 },
});
