import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { NameField, nameFormSchema } from '../../components/inputs/NameField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { WrapRow } from '../../components/layout/WrapRow';
import { Avatar } from '../../components/people/Avatar';
import { AccountActions } from '../../components/profile/AccountActions';
import { ThemedText } from '../../components/text/ThemedText';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useAccount } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import {
  selectDisplayName,
  selectEmail,
} from '../../redux/selectors/sync-selectors';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const showToast = useToast();
  const displayName = useAppSelector(selectDisplayName);
  const email = useAppSelector(selectEmail);
  const form = useEditorForm({
    schema: nameFormSchema,
    defaultValues: { displayName },
    onSubmit(values) {
      profile.setDisplayName(values.displayName);
      form.reset(values);
      Keyboard.dismiss();
      showToast(t('profile.nameSaved'));
    },
  });

  return (
    <Screen>
      <ScreenHeader title={t('profile.title')} />
      <ScrollBody>
        <WrapRow justifyContent="center">
          <Avatar name={displayName} tone="positive" isLarge />
        </WrapRow>
        <ThemedText isMuted isCentered>
          {email}
        </ThemedText>
        <NameField
          control={form.control}
          label={t('displayName.label')}
          submitError={form.errorMessage}
          onSubmit={form.submit}
        />
        {form.isDirty && (
          <PillButton label={t('common.save')} onPress={form.submit} />
        )}
        <AccountActions />
      </ScrollBody>
    </Screen>
  );
}
