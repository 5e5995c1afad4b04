import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Arrivals } from '../../components/capture/Arrivals';
import { CountAnnouncer } from '../../components/capture/CountAnnouncer';
import { EndCaptureButton } from '../../components/capture/EndCaptureButton';
import { LiveCounter } from '../../components/capture/LiveCounter';
import { MissingList } from '../../components/capture/MissingList';
import { RadioWarning } from '../../components/capture/RadioWarning';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLiveRound } from '../../hooks/useLiveRound';
import { selectSession } from '../../redux/selectors/session-selectors';
import type { StackProps } from '../../types/navigation';

export function LiveCaptureScreen({
  navigation,
  route,
}: StackProps<'LiveCapture'>) {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const liveRound = useLiveRound(groupId);
  const hasEnded = liveRound?.role !== 'admin';

  // The last round stays rendered while the screen slides away.
  const [round, setRound] = useState(liveRound);
  if (liveRound && liveRound !== round) {
    setRound(liveRound);
  }

  const sessionId = round?.sessionId ?? route.params.sessionId;
  const title = useAppSelector(
    state => selectSession(state, groupId, sessionId)?.title,
  );

  useEffect(() => {
    if (hasEnded) {
      navigation.popTo('Session', { groupId, sessionId });
    }
  }, [groupId, hasEnded, navigation, sessionId]);

  if (!round) {
    return null;
  }

  return (
    <Screen>
      <ScreenHeader title={title ?? t('capture.title')} />
      <CountAnnouncer groupId={groupId} />
      <MissingList
        groupId={groupId}
        sessionId={sessionId}
        canMark={title !== undefined}
        summary={
          <>
            <RadioWarning />
            <LiveCounter groupId={groupId} endsAt={round.endsAt} />
            <Arrivals groupId={groupId} />
          </>
        }
      />
      <Footer>
        <EndCaptureButton groupId={groupId} origin={round.origin} />
      </Footer>
    </Screen>
  );
}
