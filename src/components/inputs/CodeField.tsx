import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { SIGN_IN_CODE_LENGTH } from '../../domain/inputs';
import { useFormField, type FieldBinding } from '../../hooks/useFormField';
import { usePalette } from '../../hooks/usePalette';
import { RADII, SPACING } from '../../themes/metrics';
import { TEXT_STYLES } from '../../themes/typography';
import { LabeledField } from './LabeledField';

interface CodeFieldProps<
  Values extends FieldValues,
> extends FieldBinding<Values> {
  submitError: string | null;
  onFilled(): void;
}

export function CodeField<Values extends FieldValues>({
  submitError,
  onFilled,
  ...binding
}: CodeFieldProps<Values>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const input = useRef<OtpInputRef>(null);
  const { field, validationError } = useFormField(binding);
  const errorMessage = validationError ?? submitError;

  // Accepts a code pasted with spaces. Digits typed after a full code start a new one.
  function handleChangeText(text: string) {
    const digits = text.replace(/\D/g, '');
    const isNewCode =
      field.value.length === SIGN_IN_CODE_LENGTH &&
      digits.length > SIGN_IN_CODE_LENGTH;
    if (digits !== field.value) {
      input.current?.setValue(
        isNewCode ? digits.slice(SIGN_IN_CODE_LENGTH) : digits,
      );
    }
  }

  return (
    <LabeledField label={t('signIn.code')} errorMessage={errorMessage}>
      <OtpInput
        ref={input}
        numberOfDigits={SIGN_IN_CODE_LENGTH}
        focusColor={
          errorMessage ? palette.tones.negative.solid : palette.accent
        }
        onTextChange={field.onChange}
        onFilled={onFilled}
        textProps={{ maxFontSizeMultiplier: 1.3 }}
        textInputProps={{
          'aria-label': t('signIn.code'),
          maxLength: undefined,
          onChangeText: handleChangeText,
        }}
        theme={{
          containerStyle: { gap: SPACING.sm },
          pinCodeContainerStyle: {
            flex: 1,
            borderWidth: 2,
            borderRadius: RADII.card,
            borderColor: errorMessage
              ? palette.tones.negative.solid
              : palette.field,
            backgroundColor: palette.field,
          },
          pinCodeTextStyle: { ...TEXT_STYLES.title, color: palette.text },
        }}
      />
    </LabeledField>
  );
}
