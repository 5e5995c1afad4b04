import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { ICON_SIZES, SPACING } from '../../themes/metrics';
import type { Tone } from '../../themes/palettes';
import { Touchable } from '../buttons/Touchable';
import { Card } from './Card';

interface LinkCardProps extends PropsWithChildren {
  tone: Tone;
  onPress(): void;
}

/** A card that opens another screen. Its text is its accessible name. */
export function LinkCard({ tone, onPress, children }: LinkCardProps) {
  const palette = usePalette();
  return (
    <Touchable onPress={onPress}>
      <Card tone={tone}>
        <View style={styles.row}>
          <View style={styles.content}>{children}</View>
          <ChevronRight color={palette.mutedText} size={ICON_SIZES.medium} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: { flex: 1, gap: SPACING.xs },
});
