import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTaskRunner } from '../../hooks/useAction';
import { useLiveCountValue } from '../../hooks/useLiveCountValue';
import { useAccount } from '../../hooks/useServices';
import { isEveryoneHere } from '../../redux/selectors/live-count-selectors';
import type { LiveRound } from '../../redux/selectors/round-selectors';
import { PillButton } from '../buttons/PillButton';
import { ThemedText } from '../text/ThemedText';

export function EndCaptureButton({
  groupId,
  origin,
}: Pick<LiveRound, 'groupId' | 'origin'>) {
  const { t } = useTranslation();
  const { capture } = useAccount();
  const runTask = useTaskRunner();
  const isComplete = useLiveCountValue(groupId, isEveryoneHere);
  const [isWaitingForLead, setIsWaitingForLead] = useState(false);

  function endCapture() {
    capture.endCapture(groupId);
    setIsWaitingForLead(origin !== 'lead');
  }

  return (
    <>
      {isWaitingForLead && (
        <ThemedText role="status" variant="caption" isMuted isCentered>
          {t('capture.ending')}
        </ThemedText>
      )}
      <PillButton
        label={t('capture.end')}
        variant={isComplete ? 'primary' : 'secondary'}
        onPress={() => runTask(endCapture)}
      />
    </>
  );
}
