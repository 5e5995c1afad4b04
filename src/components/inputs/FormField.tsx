import type { FieldValues } from 'react-hook-form';
import { useFormField, type FieldBinding } from '../../hooks/useFormField';
import { LabeledField } from './LabeledField';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues>
  extends TextFieldProps, FieldBinding<Values> {
  /** A failure of the submit that concerns this field. */
  submitError?: string | null;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  submitError,
  ...fieldProps
}: FormFieldProps<Values>) {
  const { field, validationError } = useFormField({ control, name });
  const errorMessage = validationError ?? submitError;
  return (
    <LabeledField label={fieldProps.label} errorMessage={errorMessage}>
      <TextField
        {...fieldProps}
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        hasError={Boolean(errorMessage)}
      />
    </LabeledField>
  );
}
