import { useTranslation } from 'react-i18next';
import { NameField, nameFormSchema } from '../../components/inputs/NameField';
import { FormScreen } from '../../components/layout/FormScreen';
import { ThemedText } from '../../components/text/ThemedText';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useAccount } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { StackProps } from '../../types/navigation';

export function AddMemberScreen({
  navigation,
  route,
}: StackProps<'AddMember'>) {
  const { t } = useTranslation();
  const { groups } = useAccount();
  const showToast = useToast();
  const form = useEditorForm({
    schema: nameFormSchema,
    defaultValues: { displayName: '' },
    onSubmit({ displayName }) {
      groups.addMember(route.params.groupId, displayName);
      navigation.goBack();
      showToast(t('members.added'));
    },
  });

  return (
    <FormScreen
      title={t('members.add')}
      submitLabel={t('common.save')}
      isPending={form.isPending}
      onSubmit={form.submit}
    >
      <ThemedText isMuted>{t('members.addHint')}</ThemedText>
      <NameField
        control={form.control}
        label={t('members.name')}
        autoFocus
        submitError={form.errorMessage}
        onSubmit={form.submit}
      />
    </FormScreen>
  );
}
