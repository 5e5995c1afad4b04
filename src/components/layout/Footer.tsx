import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { usePalette } from '../../hooks/usePalette';
import { SPACING } from '../../themes/metrics';

interface FooterProps extends PropsWithChildren {
  /** For a form's submit button. Other footers give their room to the content. */
  staysAboveKeyboard?: boolean;
}

/** Holds a screen's main action below its scrolling body. */
export function Footer({ staysAboveKeyboard = false, children }: FooterProps) {
  const palette = usePalette();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible && !staysAboveKeyboard) {
    return null;
  }
  return (
    <View style={[styles.footer, { borderColor: palette.border }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
