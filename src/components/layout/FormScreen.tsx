import type { PropsWithChildren } from 'react';
import { PillButton } from '../buttons/PillButton';
import { ErrorText } from '../feedback/ErrorText';
import { Footer } from './Footer';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  isPending: boolean;
  errorMessage?: string | null;
  onSubmit(): void;
}

/** Scrolling fields above a submit button that stays in view over the keyboard. */
export function FormScreen({
  title,
  submitLabel,
  isPending,
  errorMessage,
  onSubmit,
  children,
}: FormScreenProps) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollBody>{children}</ScrollBody>
      <Footer staysAboveKeyboard>
        <ErrorText message={errorMessage} />
        <PillButton
          label={submitLabel}
          isLoading={isPending}
          onPress={onSubmit}
        />
      </Footer>
    </Screen>
  );
}
