import { useTranslation } from 'react-i18next';
import { selectLiveRound } from '../redux/selectors/round-selectors';
import type { FailureCode } from '../services/errors';
import { useAction, useFailureDialog } from './useAction';
import { useDialog } from './useDialog';
import { useLiveRound } from './useLiveRound';
import { useRootNavigation } from './useRootNavigation';
import { useAccount } from './useServices';

interface CaptureButtonOptions {
  groupId: string;
  /** If given, only a round of this session turns the button into a link to it. */
  sessionId?: string;
  startLabel: string;
  /** Resolves to the id of the session that it has started. */
  startRound(): Promise<string>;
}

/** The props of a button that starts a round, or joins the one that is running. */
export function useCaptureButton({
  groupId,
  sessionId,
  startLabel,
  startRound,
}: CaptureButtonOptions) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const navigation = useRootNavigation();
  const showDialog = useDialog();
  const showFailure = useFailureDialog();
  const liveRound = useLiveRound(groupId);
  const { runTask, isPending } = useAction(handleFailure);

  function joinLiveRound() {
    const round = selectLiveRound(store.getState(), groupId);
    if (round) {
      navigation.navigate('LiveCapture', {
        groupId,
        sessionId: round.sessionId,
      });
    }
  }

  function handleFailure(failure: FailureCode) {
    if (failure !== 'captureInProgress') {
      showFailure(failure);
      return;
    }
    showDialog({
      type: 'confirm',
      title: t('failure.captureInProgress'),
      message: t('capture.joinMessage'),
      confirmLabel: t('capture.join'),
      onConfirm: joinLiveRound,
    });
  }

  async function startAndOpen() {
    navigation.navigate('LiveCapture', {
      groupId,
      sessionId: await startRound(),
    });
  }

  const isJoinable =
    liveRound &&
    !isPending &&
    (sessionId === undefined || sessionId === liveRound.sessionId);
  return isJoinable
    ? {
        label: t('capture.join', { context: liveRound.origin }),
        onPress: joinLiveRound,
      }
    : {
        label: startLabel,
        isLoading: isPending,
        onPress: () => runTask(startAndOpen),
      };
}
