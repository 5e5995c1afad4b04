import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet, View } from 'react-native';

import type { DateTimePickerProps } from '../../src/device/native-views';

/** The system's compact picker, which renders the value and opens a popover. */
export function IosDateTimePicker({
  mode,
  value,
  timeZone,
  accessibilityLabel,
  accentColor,
  onChange,
}: DateTimePickerProps) {
  return (
    <View style={styles.container}>
      <DateTimePicker
        display="compact"
        mode={mode}
        value={new Date(value)}
        timeZoneName={timeZone}
        accessibilityLabel={accessibilityLabel}
        accentColor={accentColor}
        onValueChange={(_event, date) => onChange(date.getTime())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: 44,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
});
