import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import {
  CONTROL_HEIGHT,
  ICON_SIZES,
  RADII,
  SPACING,
} from '../../themes/metrics';
import { FONTS, MAX_FONT_SCALE, TEXT_STYLES } from '../../themes/typography';

const BORDER_WIDTH = 2;
const INPUT_HEIGHT = CONTROL_HEIGHT - 2 * BORDER_WIDTH;

export interface TextFieldProps extends Omit<
  TextInputProps,
  'onFocus' | 'onBlur' | 'style'
> {
  ref?: Ref<TextInput>;
  label: string;
  icon: LucideIcon;
  hasError?: boolean;
  trailing?: ReactNode;
}

export function TextField({
  label,
  icon: Icon,
  hasError = false,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.accent : palette.field;
  const borderColor = hasError
    ? palette.tones.negative.solid
    : validBorderColor;
  return (
    <View
      style={[styles.field, { backgroundColor: palette.field, borderColor }]}
    >
      <View style={[styles.icon, inputProps.multiline && styles.firstLineIcon]}>
        <Icon color={palette.mutedText} size={ICON_SIZES.medium} />
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.mutedText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: palette.text },
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
  },
  firstLineIcon: { height: INPUT_HEIGHT },
  icon: {
    justifyContent: 'center',
    paddingStart: SPACING.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: INPUT_HEIGHT,
    padding: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    // The field's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, maxHeight: 200, textAlignVertical: 'top' },
});
