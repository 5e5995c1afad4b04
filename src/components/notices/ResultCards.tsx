import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { useTaskRunner } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAccount } from '../../hooks/useServices';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { selectIsUnsynced } from '../../redux/selectors/session-selectors';
import {
  selectResultCards,
  type OwnResult,
} from '../../redux/selectors/statistics-selectors';
import { PillButton } from '../buttons/PillButton';
import { Banner } from '../feedback/Banner';
import { STATUS_APPEARANCES } from '../sessions/status-appearance';
import { UnsyncedChip } from '../sync/UnsyncedChip';

/** More would push the groups off the screen. */
const MAX_CARD_COUNT = 2;

interface ResultCardProps extends OwnResult {
  onDismiss(): void;
}

export function ResultCards() {
  const { t } = useTranslation();
  const { notices } = useAccount();
  const runTask = useTaskRunner();
  const results = useAppSelector(selectResultCards);

  function dismissResults(dismissed: OwnResult[]) {
    runTask(() =>
      dismissed.forEach(({ session }) => notices.dismissResult(session.id)),
    );
  }

  return (
    <>
      {results.slice(0, MAX_CARD_COUNT).map(result => (
        <ResultCard
          key={result.session.id}
          {...result}
          onDismiss={() => dismissResults([result])}
        />
      ))}
      {results.length > MAX_CARD_COUNT && (
        <PillButton
          label={t('groups.dismissResults', { count: results.length })}
          variant="plain"
          isCompact
          onPress={() => dismissResults(results)}
        />
      )}
    </>
  );
}

function ResultCard({ group, session, status, onDismiss }: ResultCardProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const isUnsynced = useAppSelector(state =>
    selectIsUnsynced(state, session.id),
  );
  return (
    <Banner
      tone={STATUS_APPEARANCES[status].tone}
      icon={status === 'present' ? CircleCheck : CircleX}
      title={t(`status.${status}`)}
      message={t('groups.result', {
        groupName: group.name,
        sessionTitle: session.title,
        time: formatDateTime(session.scheduledAt, session.timeZone),
      })}
      onDismiss={onDismiss}
    >
      {isUnsynced && <UnsyncedChip groupOrSessionId={session.id} />}
    </Banner>
  );
}
