import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';
import { ThemedText } from '../text/ThemedText';
import { IconBadge } from './IconBadge';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

/** Says why there is nothing to show and what to do next. `children` are its buttons. */
export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={72} />
      <ThemedText
        role="heading"
        variant="heading"
        isCentered
        style={styles.title}
      >
        {title}
      </ThemedText>
      <ThemedText isMuted isCentered style={styles.message}>
        {message}
      </ThemedText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xl,
  },
  title: { paddingTop: SPACING.md },
  message: { maxWidth: 288 },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, paddingTop: SPACING.xl },
});
