import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Pressable, StyleSheet, Text } from 'react-native';

import type { DateTimePickerProps } from '../../src/device/native-views';

/** A field that renders the value and opens the system's picker dialog. */
export function AndroidDateTimePicker({
  mode,
  value,
  timeZone,
  displayValue,
  accessibilityLabel,
  textColor,
  fontFamily,
  onChange,
}: DateTimePickerProps) {
  function openDialog() {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      timeZoneName: timeZone,
      onValueChange: (_event, date) => onChange(date.getTime()),
    });
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: displayValue }}
      onPress={openDialog}
      style={({ pressed }) => [styles.field, pressed && styles.pressed]}
    >
      <Text style={[styles.value, { color: textColor, fontFamily }]}>
        {displayValue}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 48,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  value: { fontSize: 16 },
});
