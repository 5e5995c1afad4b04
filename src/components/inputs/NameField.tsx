import User from 'lucide-react-native/icons/user';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { displayNameSchema } from '../../domain/inputs';
import { FormField } from './FormField';

export const nameFormSchema = z.object({ displayName: displayNameSchema });

interface NameFieldProps {
  control: Control<z.infer<typeof nameFormSchema>>;
  label: string;
  autoFocus?: boolean;
  submitError?: string | null;
  onSubmit(): void;
}

export function NameField({ onSubmit, ...fieldProps }: NameFieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      {...fieldProps}
      name="displayName"
      icon={User}
      placeholder={t('displayName.placeholder')}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}
