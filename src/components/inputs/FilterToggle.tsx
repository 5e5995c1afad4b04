import ListFilter from 'lucide-react-native/icons/list-filter';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { ICON_SIZES, RADII, SPACING } from '../../themes/metrics';
import { Touchable } from '../buttons/Touchable';
import { ThemedText } from '../text/ThemedText';

interface FilterToggleProps {
  label: string;
  isOn: boolean;
  onToggle(): void;
}

export function FilterToggle({ label, isOn, onToggle }: FilterToggleProps) {
  const palette = usePalette();
  const color = isOn ? palette.background : palette.text;
  const backgroundColor = isOn ? palette.text : palette.field;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={onToggle}
      style={[styles.toggle, { backgroundColor }]}
    >
      <ListFilter color={color} size={ICON_SIZES.small} />
      <ThemedText variant="smallLabel" color={color}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
  },
});
