import { tz } from '@date-fns/tz';
import { format, isValid, parse } from 'date-fns';
import type { DateTimePickerProps } from '../../src/device/native-views';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  value,
  timeZone,
  accessibilityLabel,
  textColor,
  fontFamily,
  onChange,
}: DateTimePickerProps) {
  const zoneOptions = { in: tz(timeZone) };

  function handleInput(text: string) {
    const pickedDate = parse(text, INPUT_FORMATS[mode], value, zoneOptions);
    if (!isValid(pickedDate)) {
      return;
    }
    if (mode === 'date') {
      const currentDate = zoneOptions.in(value);
      pickedDate.setHours(currentDate.getHours(), currentDate.getMinutes());
    }
    onChange(pickedDate.getTime());
  }

  return (
    <input
      className="date-time-picker"
      type={mode}
      aria-label={accessibilityLabel}
      value={format(value, INPUT_FORMATS[mode], zoneOptions)}
      style={{ color: textColor, fontFamily }}
      onChange={event => handleInput(event.target.value)}
    />
  );
}
