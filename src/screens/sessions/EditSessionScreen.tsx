import { useTranslation } from 'react-i18next';
import { MissingScreen } from '../../components/layout/MissingScreen';
import { SessionForm } from '../../components/sessions/SessionForm';
import type { SessionDetails } from '../../domain/inputs';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAccount } from '../../hooks/useServices';
import { selectSession } from '../../redux/selectors/session-selectors';
import type { StackProps } from '../../types/navigation';

export function EditSessionScreen({
  navigation,
  route,
}: StackProps<'EditSession'>) {
  const { groupId, sessionId } = route.params;
  const { t } = useTranslation();
  const { sessions } = useAccount();
  const session = useAppSelector(state =>
    selectSession(state, groupId, sessionId),
  );

  function saveSession(details: SessionDetails) {
    sessions.updateSession(groupId, sessionId, details);
    navigation.goBack();
  }

  if (!session) {
    return <MissingScreen groupId={groupId} />;
  }
  const { title, note, scheduledAt, timeZone } = session;
  return (
    <SessionForm
      title={t('session.edit')}
      defaultValues={{ title, note, scheduledAt, timeZone }}
      onSubmit={saveSession}
    />
  );
}
