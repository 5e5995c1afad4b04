import NotepadText from 'lucide-react-native/icons/notepad-text';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { groupDetailsSchema, type GroupDetails } from '../../domain/inputs';
import { useEditorForm } from '../../hooks/useEditorForm';
import { FormField } from '../inputs/FormField';
import { FormScreen } from '../layout/FormScreen';

interface GroupFormProps {
  title: string;
  defaultValues: GroupDetails;
  onSubmit(details: GroupDetails): unknown;
}

export function GroupForm({ title, defaultValues, onSubmit }: GroupFormProps) {
  const { t } = useTranslation();
  const { control, errorMessage, isPending, submit } = useEditorForm({
    schema: groupDetailsSchema,
    defaultValues,
    onSubmit,
  });
  return (
    <FormScreen
      title={title}
      submitLabel={t('common.save')}
      isPending={isPending}
      errorMessage={errorMessage}
      onSubmit={submit}
    >
      <FormField
        control={control}
        name="name"
        label={t('group.name')}
        placeholder={t('group.namePlaceholder')}
        icon={Users}
        autoFocus={defaultValues.name === ''}
        enterKeyHint="done"
      />
      <FormField
        control={control}
        name="description"
        label={t('group.description')}
        icon={NotepadText}
        multiline
      />
    </FormScreen>
  );
}
