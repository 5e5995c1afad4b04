import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import {
  FONT_SCALE_LIMITS,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '../../themes/typography';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
}

export function ThemedText({
  variant = 'body',
  color,
  isMuted = false,
  isCentered = false,
  style,
  ...textProps
}: ThemedTextProps) {
  const palette = usePalette();
  const defaultColor = isMuted ? palette.mutedText : palette.text;
  return (
    <Text
      maxFontSizeMultiplier={FONT_SCALE_LIMITS[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles[variant],
        { color: color ?? defaultColor },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  centered: { textAlign: 'center' },
});
