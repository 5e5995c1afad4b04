import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/usePalette';
import { ToastContext } from '../../hooks/useToast';
import { ICON_SIZES, RADII, SPACING } from '../../themes/metrics';
import { ThemedText } from '../text/ThemedText';

const TOAST_DURATION_MS = 3_000;

export function ToastProvider({ children }: PropsWithChildren) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<string | null>(null);
  useAnnouncement(message);

  useEffect(() => {
    if (message) {
      const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <View
          role="status"
          style={[
            styles.toast,
            { top: insets.top, backgroundColor: palette.text },
          ]}
        >
          <CircleCheck color={palette.background} size={ICON_SIZES.medium} />
          <ThemedText variant="smallLabel" color={palette.background}>
            {message}
          </ThemedText>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
});
