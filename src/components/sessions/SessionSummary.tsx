import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../domain/models';
import { useSessionPhase } from '../../hooks/useSessionPhase';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Chip } from '../feedback/Chip';
import { WrapRow } from '../layout/WrapRow';
import { IconCaption } from '../text/IconCaption';
import { ThemedText } from '../text/ThemedText';
import { PHASE_TONES } from './status-appearance';

interface SessionSummaryProps {
  session: Session;
}

export function SessionSummary({ session }: SessionSummaryProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const phase = useSessionPhase(session);
  return (
    <>
      <WrapRow justifyContent="space-between">
        <IconCaption
          icon={Calendar}
          text={formatDateTime(session.scheduledAt, session.timeZone)}
        />
        <Chip label={t(`phase.${phase}`)} tone={PHASE_TONES[phase]} />
      </WrapRow>
      {session.note !== '' && (
        <ThemedText variant="caption">{session.note}</ThemedText>
      )}
    </>
  );
}
