import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateTimePickerProps } from '../../device/native-views';
import { useDevice } from '../../hooks/useDevice';
import { useFormField, type FieldBinding } from '../../hooks/useFormField';
import { usePalette } from '../../hooks/usePalette';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import {
  CONTROL_HEIGHT,
  ICON_SIZES,
  RADII,
  SPACING,
} from '../../themes/metrics';
import { FONTS } from '../../themes/typography';
import { LabeledField } from './LabeledField';

interface DateTimeFieldProps<Values extends FieldValues>
  extends
    FieldBinding<Values>,
    Pick<DateTimePickerProps, 'mode' | 'timeZone'> {}

/** Edits the date or the time of day of a field that holds epoch milliseconds. */
export function DateTimeField<Values extends FieldValues>({
  mode,
  timeZone,
  ...binding
}: DateTimeFieldProps<Values>) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice().views;
  const palette = usePalette();
  const { formatDate, formatTime } = useTimeFormat();
  const { field, validationError } = useFormField(binding);
  const isDate = mode === 'date';
  const Icon = isDate ? Calendar : Clock;
  const formatValue = isDate ? formatDate : formatTime;
  const label = t(`session.${mode}`);
  return (
    <LabeledField label={label} errorMessage={isDate ? validationError : null}>
      <View style={[styles.field, { backgroundColor: palette.field }]}>
        <Icon color={palette.mutedText} size={ICON_SIZES.medium} />
        <DateTimePicker
          mode={mode}
          value={field.value}
          timeZone={timeZone}
          displayValue={formatValue(field.value, timeZone)}
          accessibilityLabel={label}
          textColor={palette.text}
          accentColor={palette.tones.positive.text}
          fontFamily={FONTS.regular}
          onChange={field.onChange}
        />
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
  },
});
