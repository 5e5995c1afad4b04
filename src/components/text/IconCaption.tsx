import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { ICON_SIZES } from '../../themes/metrics';
import { ThemedText } from './ThemedText';

interface IconCaptionProps {
  icon: LucideIcon;
  text: string;
}

export function IconCaption({ icon: Icon, text }: IconCaptionProps) {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <Icon color={palette.mutedText} size={ICON_SIZES.small} />
      <ThemedText variant="caption" isMuted style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
