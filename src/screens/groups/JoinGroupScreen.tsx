import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/inputs/FormField';
import { FormScreen } from '../../components/layout/FormScreen';
import { ThemedText } from '../../components/text/ThemedText';
import { REQUEST_SCHEMAS } from '../../domain/api';
import { useInputForm } from '../../hooks/useInputForm';
import { useAccount } from '../../hooks/useServices';
import type { StackProps } from '../../types/navigation';

export function JoinGroupScreen({ navigation }: StackProps<'JoinGroup'>) {
  const { t } = useTranslation();
  const { groups } = useAccount();
  const form = useInputForm({
    schema: REQUEST_SCHEMAS.joinGroup,
    defaultValues: { joinCode: '' },
    async onSubmit({ joinCode }) {
      await groups.joinGroup(joinCode);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <FormScreen
      title={t('joinCode.joinGroup')}
      submitLabel={t('joinCode.joinGroup')}
      isPending={form.isPending}
      onSubmit={form.submit}
    >
      <ThemedText isMuted>{t('joinCode.joinHint')}</ThemedText>
      <FormField
        control={form.control}
        name="joinCode"
        label={t('joinCode.label')}
        placeholder={t('joinCode.placeholder')}
        icon={Hash}
        submitError={form.errorMessage}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
