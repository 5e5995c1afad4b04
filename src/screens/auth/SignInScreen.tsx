import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/buttons/ActionButton';
import { PillButton } from '../../components/buttons/PillButton';
import { FormField } from '../../components/inputs/FormField';
import { PageIntro } from '../../components/layout/PageIntro';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { REQUEST_SCHEMAS } from '../../domain/api';
import { useDevice } from '../../hooks/useDevice';
import { useInputForm } from '../../hooks/useInputForm';
import { useServices } from '../../hooks/useServices';
import type { StackProps } from '../../types/navigation';

export function SignInScreen({ navigation }: StackProps<'SignIn'>) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { passkeys } = useDevice();
  const form = useInputForm({
    schema: REQUEST_SCHEMAS.requestCode,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await auth.requestCode(email);
      navigation.navigate('SignInCode', { email });
    },
  });

  return (
    <Screen>
      <ScrollBody isCentered>
        <PageIntro title={t('common.appName')} message={t('signIn.tagline')} />
        <FormField
          control={form.control}
          name="email"
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          icon={Mail}
          submitError={form.errorMessage}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
        <PillButton
          label={t(
            form.failure === 'needsConnection'
              ? 'common.tryAgain'
              : 'signIn.sendCode',
          )}
          isLoading={form.isPending}
          onPress={form.submit}
        />
        {passkeys.isSupported() && (
          <ActionButton
            label={t('signIn.passkey')}
            icon={KeyRound}
            variant="secondary"
            task={auth.signInWithPasskey}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
