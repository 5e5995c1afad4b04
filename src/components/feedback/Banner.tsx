import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { ICON_SIZES, RADII, SPACING } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';
import { IconButton } from '../buttons/IconButton';
import { PillButton, type PillButtonProps } from '../buttons/PillButton';
import { WrapRow } from '../layout/WrapRow';
import { ThemedText } from '../text/ThemedText';

interface BannerProps extends PropsWithChildren {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  onDismiss?(): void;
}

/** A notice within a screen. `children` are its buttons or chips. */
export function Banner({
  tone,
  icon: Icon,
  title,
  message,
  onDismiss,
  children,
}: BannerProps) {
  const { t } = useTranslation();
  const colors = usePalette().tones[tone];
  return (
    <View
      role="status"
      style={[styles.banner, { backgroundColor: colors.tint }]}
    >
      <View style={styles.icon}>
        <Icon color={colors.text} size={ICON_SIZES.medium} />
      </View>
      <View style={styles.content}>
        <ThemedText variant="label" color={colors.text}>
          {title}
        </ThemedText>
        {message ? <ThemedText variant="caption">{message}</ThemedText> : null}
        {children ? (
          <View style={styles.actions}>
            <WrapRow>{children}</WrapRow>
          </View>
        ) : null}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            label={t('common.dismiss')}
            icon={X}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

export function BannerButton(
  props: Omit<PillButtonProps, 'variant' | 'isCompact'>,
) {
  return <PillButton {...props} variant="onTint" isCompact />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
  },
  icon: { paddingTop: 1 },
  content: { flex: 1, gap: 2 },
  actions: { paddingTop: SPACING.sm },
  dismiss: { margin: -10 },
});
