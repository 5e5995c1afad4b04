import NotepadText from 'lucide-react-native/icons/notepad-text';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { sessionDetailsSchema, type SessionDetails } from '../../domain/inputs';
import { useEditorForm } from '../../hooks/useEditorForm';
import { DateTimeField } from '../inputs/DateTimeField';
import { FormField } from '../inputs/FormField';
import { FormScreen } from '../layout/FormScreen';

interface SessionFormProps {
  title: string;
  defaultValues: SessionDetails;
  onSubmit(details: SessionDetails): void;
}

export function SessionForm({
  title,
  defaultValues,
  onSubmit,
}: SessionFormProps) {
  const { t } = useTranslation();
  const { control, errorMessage, isPending, submit } = useEditorForm({
    schema: sessionDetailsSchema,
    defaultValues,
    onSubmit,
  });
  const { timeZone } = defaultValues;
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
        name="title"
        label={t('session.title')}
        placeholder={t('session.titlePlaceholder')}
        icon={Tag}
        autoFocus={defaultValues.title === ''}
        enterKeyHint="done"
      />
      <DateTimeField
        control={control}
        name="scheduledAt"
        mode="date"
        timeZone={timeZone}
      />
      <DateTimeField
        control={control}
        name="scheduledAt"
        mode="time"
        timeZone={timeZone}
      />
      <FormField
        control={control}
        name="note"
        label={t('session.note')}
        icon={NotepadText}
        multiline
      />
    </FormScreen>
  );
}
