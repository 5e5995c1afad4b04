import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/buttons/ActionButton';
import { PillButton } from '../../components/buttons/PillButton';
import { CodeField } from '../../components/inputs/CodeField';
import { PageIntro } from '../../components/layout/PageIntro';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { WrapRow } from '../../components/layout/WrapRow';
import { REQUEST_SCHEMAS } from '../../domain/api';
import { useInputForm } from '../../hooks/useInputForm';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { StackProps } from '../../types/navigation';

export function SignInCodeScreen({
  navigation,
  route,
}: StackProps<'SignInCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { auth } = useServices();
  const showToast = useToast();
  const [resendCount, setResendCount] = useState(0);
  const form = useInputForm({
    schema: REQUEST_SCHEMAS.verifyCode,
    defaultValues: { email, code: '' },
    onSubmit: ({ code }) => auth.verifyCode(email, code),
  });

  async function resendCode() {
    await auth.requestCode(email);
    form.reset();
    setResendCount(count => count + 1);
    showToast(t('signIn.resent'));
  }

  return (
    <Screen>
      <ScrollBody isCentered>
        <PageIntro
          title={t('signIn.codeTitle')}
          message={t('signIn.codeMessage', { email })}
        />
        {/* The key clears the digits, which the input holds itself. */}
        <CodeField
          key={resendCount}
          control={form.control}
          name="code"
          submitError={form.errorMessage}
          onFilled={form.submit}
        />
        <PillButton
          label={t(
            form.failure === 'needsConnection'
              ? 'common.tryAgain'
              : 'signIn.submit',
          )}
          isLoading={form.isPending}
          onPress={form.submit}
        />
        <WrapRow justifyContent="center">
          <ActionButton
            label={t('signIn.resend')}
            variant="plain"
            isCompact
            task={resendCode}
          />
          <PillButton
            label={t('signIn.changeEmail')}
            variant="plain"
            isCompact
            onPress={navigation.goBack}
          />
        </WrapRow>
      </ScrollBody>
    </Screen>
  );
}
