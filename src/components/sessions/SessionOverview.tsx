import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import type { Session } from '../../domain/models';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSessionPhase } from '../../hooks/useSessionPhase';
import { selectSessionTally } from '../../redux/selectors/session-selectors';
import { Card } from '../layout/Card';
import { ExportButton } from '../stats/ExportButton';
import { OverdueBanner } from './OverdueBanner';
import { SessionSummary } from './SessionSummary';
import { SessionTally } from './SessionTally';

interface SessionOverviewProps {
  session: Session;
}

export const SessionOverview = memo(function SessionOverviewView({
  session,
}: SessionOverviewProps) {
  const { groupId, id: sessionId } = session;
  const phase = useSessionPhase(session);
  const tally = useAppSelector(
    state => selectSessionTally(state, groupId, sessionId),
    shallowEqual,
  );
  return (
    <>
      <Card>
        <SessionSummary session={session} />
        <SessionTally tally={tally} hasRate={session.closedAt !== null} />
        <ExportButton
          groupId={groupId}
          sessionId={sessionId}
          variant="secondary"
          isCompact
        />
      </Card>
      {phase === 'overdue' && <OverdueBanner session={session} />}
    </>
  );
});
