import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/usePalette';
import { ICON_SIZES, SPACING } from '../../themes/metrics';
import { ThemedText } from '../text/ThemedText';

interface ErrorTextProps {
  message: string | null | undefined;
}

export function ErrorText({ message }: ErrorTextProps) {
  const color = usePalette().tones.negative.text;
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.row}>
      <CircleAlert color={color} size={ICON_SIZES.medium} />
      <ThemedText variant="caption" color={color} style={styles.message}>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  message: { flexShrink: 1 },
});
