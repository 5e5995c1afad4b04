import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { ICON_SIZES } from '../../themes/metrics';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress(): void;
}

export function IconButton({ label, icon: Icon, onPress }: IconButtonProps) {
  const palette = usePalette();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon color={palette.text} size={ICON_SIZES.large} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
