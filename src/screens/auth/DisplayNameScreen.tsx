import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { NameField, nameFormSchema } from '../../components/inputs/NameField';
import { PageIntro } from '../../components/layout/PageIntro';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useInputForm } from '../../hooks/useInputForm';
import { useAccount } from '../../hooks/useServices';

export function DisplayNameScreen() {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const form = useInputForm({
    schema: nameFormSchema,
    defaultValues: { displayName: '' },
    onSubmit: ({ displayName }) => profile.setDisplayName(displayName),
  });

  return (
    <Screen>
      <ScrollBody isCentered>
        <PageIntro
          title={t('displayName.title')}
          message={t('displayName.message')}
        />
        <NameField
          control={form.control}
          label={t('displayName.label')}
          autoFocus
          submitError={form.errorMessage}
          onSubmit={form.submit}
        />
        <PillButton label={t('common.continue')} onPress={form.submit} />
      </ScrollBody>
    </Screen>
  );
}
