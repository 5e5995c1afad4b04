import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLiveCountSnapshot } from '../../hooks/useLiveCountSnapshot';
import { isEveryoneHere } from '../../redux/selectors/live-count-selectors';
import type { GroupParams } from '../../types/navigation';

/** Long enough for a screen reader to finish one announcement and read something else. */
const ANNOUNCE_INTERVAL_MS = 5_000;

export function CountAnnouncer({ groupId }: GroupParams) {
  const { t } = useTranslation();
  const { snapshot } = useLiveCountSnapshot(groupId, ANNOUNCE_INTERVAL_MS);
  const { checkInCount, attendeeCount } = snapshot;
  useAnnouncement(
    isEveryoneHere(snapshot)
      ? t('capture.everyoneHere')
      : t('capture.countSummary', { checkInCount, attendeeCount }),
  );
  return null;
}
