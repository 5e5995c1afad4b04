import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InputErrorCode } from '../domain/inputs';

export interface FieldBinding<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function useFormField<Values extends FieldValues>(
  binding: FieldBinding<Values>,
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  // The schemas of domain/inputs use codes as their messages.
  const errorCode = fieldState.error?.message as InputErrorCode | undefined;
  return { field, validationError: errorCode && t(`inputError.${errorCode}`) };
}
