import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/usePalette';
import { MAX_CONTENT_WIDTH } from '../../themes/metrics';

interface ScreenProps extends PropsWithChildren {
  /** A tab bar applies the bottom inset itself. */
  hasTabBar?: boolean;
}

/** Keeps its content clear of the system bars and the keyboard. */
export function Screen({ hasTabBar = false, children }: ScreenProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: palette.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
        !hasTabBar && { paddingBottom: insets.bottom },
      ]}
    >
      {/* Edge-to-edge Android does not resize for the keyboard, so it pads like iOS. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
