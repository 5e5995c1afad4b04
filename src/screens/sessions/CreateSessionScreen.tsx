import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionForm } from '../../components/sessions/SessionForm';
import type { SessionDetails } from '../../domain/inputs';
import { useDevice } from '../../hooks/useDevice';
import { useAccount } from '../../hooks/useServices';
import type { StackProps } from '../../types/navigation';

const QUARTER_HOUR_MS = 15 * 60_000;

export function CreateSessionScreen({
  navigation,
  route,
}: StackProps<'CreateSession'>) {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const device = useDevice();
  const { clock, sessions } = useAccount();
  const [defaultValues] = useState(() => ({
    title: '',
    note: '',
    scheduledAt:
      Math.ceil(clock.getServerTime() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS,
    timeZone: device.getTimeZone(),
  }));

  function createSession(details: SessionDetails) {
    const sessionId = sessions.createSession(groupId, details);
    navigation.replace('Session', { groupId, sessionId });
  }

  return (
    <SessionForm
      title={t('sessions.create')}
      defaultValues={defaultValues}
      onSubmit={createSession}
    />
  );
}
