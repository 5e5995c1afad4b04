import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/usePalette';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../themes/metrics';
import { ThemedText } from '../text/ThemedText';

interface SheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  onClose(): void;
}

export function Sheet({ title, message, onClose, children }: SheetProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View
      onAccessibilityEscape={onClose}
      style={[
        styles.overlay,
        { backgroundColor: palette.scrim, paddingTop: insets.top },
      ]}
    >
      <View
        style={[
          styles.sheet,
          { backgroundColor: palette.sheet, paddingBottom: insets.bottom },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <ThemedText role="heading" variant="heading">
            {title}
          </ThemedText>
          {message !== undefined && (
            <ThemedText isMuted style={styles.message}>
              {message}
            </ThemedText>
          )}
          {children}
        </ScrollView>
      </View>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={styles.backdrop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the sheet precedes the backdrop in focus order.
  overlay: { flex: 1, flexDirection: 'column-reverse' },
  backdrop: { flexGrow: 1, minHeight: SPACING.xl },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.lg },
  message: { paddingBottom: SPACING.sm },
});
