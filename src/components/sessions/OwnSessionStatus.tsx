import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../domain/models';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectOwnSessionState,
  type OwnSessionState,
} from '../../redux/selectors/prompt-selectors';
import { EmptyState } from '../feedback/EmptyState';
import { Card } from '../layout/Card';
import { ScrollBody } from '../layout/ScrollBody';
import { WrapRow } from '../layout/WrapRow';
import { UnsyncedChip } from '../sync/UnsyncedChip';
import { SessionSummary } from './SessionSummary';
import { STATUS_APPEARANCES, type Appearance } from './status-appearance';

const APPEARANCES: Record<OwnSessionState, Appearance> = {
  ...STATUS_APPEARANCES,
  scheduled: { tone: 'neutral', icon: CalendarClock },
  capturing: { tone: 'positive', icon: Radio },
  waiting: { tone: 'warning', icon: Hourglass },
  noRecord: { tone: 'neutral', icon: Minus },
};

interface OwnSessionStatusProps {
  session: Session;
}

export function OwnSessionStatus({ session }: OwnSessionStatusProps) {
  const { t } = useTranslation();
  const ownState = useAppSelector(state =>
    selectOwnSessionState(state, session),
  );
  return (
    <ScrollBody>
      <Card>
        <SessionSummary session={session} />
      </Card>
      <EmptyState
        {...APPEARANCES[ownState]}
        title={t(`ownSession.${ownState}.title`)}
        message={t(`ownSession.${ownState}.message`)}
      >
        <WrapRow justifyContent="center">
          <UnsyncedChip groupOrSessionId={session.id} />
        </WrapRow>
      </EmptyState>
    </ScrollBody>
  );
}
