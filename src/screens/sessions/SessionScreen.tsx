import { useTranslation } from 'react-i18next';
import { ImHereFooter } from '../../components/capture/ImHereFooter';
import { StartAttendanceButton } from '../../components/capture/StartAttendanceButton';
import { Footer } from '../../components/layout/Footer';
import { MissingScreen } from '../../components/layout/MissingScreen';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { OwnSessionStatus } from '../../components/sessions/OwnSessionStatus';
import { SessionRecords } from '../../components/sessions/SessionRecords';
import type { Session } from '../../domain/models';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsAdmin } from '../../hooks/useIsAdmin';
import { useSessionMenu } from '../../hooks/useSessionMenu';
import { selectSession } from '../../redux/selectors/session-selectors';
import type { StackProps } from '../../types/navigation';

interface SessionViewProps {
  session: Session;
}

export function SessionScreen({ route }: StackProps<'Session'>) {
  const { groupId, sessionId } = route.params;
  const isAdmin = useIsAdmin(groupId);
  const session = useAppSelector(state =>
    selectSession(state, groupId, sessionId),
  );
  if (!session) {
    return <MissingScreen groupId={groupId} />;
  }
  return isAdmin ? (
    <AdminView session={session} />
  ) : (
    <AttendeeView session={session} />
  );
}

function AdminView({ session }: SessionViewProps) {
  const { t } = useTranslation();
  const openMenu = useSessionMenu(session);
  return (
    <Screen>
      <ScreenHeader
        title={session.title}
        menu={{ label: t('session.menu'), onPress: openMenu }}
      />
      <SessionRecords session={session} />
      <Footer>
        <StartAttendanceButton
          groupId={session.groupId}
          sessionId={session.id}
        />
      </Footer>
    </Screen>
  );
}

function AttendeeView({ session }: SessionViewProps) {
  return (
    <Screen>
      <ScreenHeader title={session.title} />
      <OwnSessionStatus session={session} />
      <ImHereFooter groupId={session.groupId} />
    </Screen>
  );
}
