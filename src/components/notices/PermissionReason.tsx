import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes/metrics';
import { IconBadge } from '../feedback/IconBadge';
import { ThemedText } from '../text/ThemedText';

interface PermissionReasonProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function PermissionReason({
  icon,
  title,
  message,
}: PermissionReasonProps) {
  return (
    <View accessible style={styles.row}>
      <IconBadge icon={icon} tone="positive" size={44} />
      <View style={styles.text}>
        <ThemedText variant="label">{title}</ThemedText>
        <ThemedText variant="caption" isMuted>
          {message}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  text: { flex: 1 },
});
