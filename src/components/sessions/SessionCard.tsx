import Calendar from 'lucide-react-native/icons/calendar';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { Session } from '../../domain/models';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsAdmin } from '../../hooks/useIsAdmin';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSessionPhase } from '../../hooks/useSessionPhase';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { selectOwnSessionState } from '../../redux/selectors/prompt-selectors';
import { selectSessionTally } from '../../redux/selectors/session-selectors';
import { Chip } from '../feedback/Chip';
import { LinkCard } from '../layout/LinkCard';
import { WrapRow } from '../layout/WrapRow';
import { UnsyncedChip } from '../sync/UnsyncedChip';
import { IconCaption } from '../text/IconCaption';
import { ThemedText } from '../text/ThemedText';
import { PHASE_TONES, STATUS_APPEARANCES } from './status-appearance';
import { StatusChip } from './StatusChip';

interface SessionCardProps {
  session: Session;
}

export const SessionCard = memo(function SessionCardView({
  session,
}: SessionCardProps) {
  const { groupId, id: sessionId } = session;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatDateTime } = useTimeFormat();
  const isAdmin = useIsAdmin(groupId);
  const phase = useSessionPhase(session);
  const ownState = useAppSelector(state =>
    isAdmin ? null : selectOwnSessionState(state, session),
  );
  const ownStatus =
    ownState === 'present' || ownState === 'absent' ? ownState : null;

  return (
    <LinkCard
      tone={ownStatus ? STATUS_APPEARANCES[ownStatus].tone : PHASE_TONES[phase]}
      onPress={() => navigation.navigate('Session', { groupId, sessionId })}
    >
      <ThemedText variant="label">{session.title}</ThemedText>
      <WrapRow>
        <IconCaption
          icon={Calendar}
          text={formatDateTime(session.scheduledAt, session.timeZone)}
        />
        {ownStatus && <StatusChip status={ownStatus} />}
        {isAdmin && phase === 'closed' && <TallyChip session={session} />}
        {!ownStatus && (phase === 'capturing' || phase === 'overdue') && (
          <Chip label={t(`phase.${phase}`)} tone={PHASE_TONES[phase]} />
        )}
        <UnsyncedChip groupOrSessionId={sessionId} />
      </WrapRow>
    </LinkCard>
  );
});

function TallyChip({ session }: SessionCardProps) {
  const { t } = useTranslation();
  const { presentCount, absentCount } = useAppSelector(
    state => selectSessionTally(state, session.groupId, session.id),
    shallowEqual,
  );
  const totalCount = presentCount + absentCount;
  return (
    <Chip label={t('sessions.presentOfTotal', { presentCount, totalCount })} />
  );
}
