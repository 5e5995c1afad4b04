import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Session } from '../domain/models';
import { selectSessionHasAttendance } from '../redux/selectors/session-selectors';
import { useTaskRunner } from './useAction';
import { useDialog } from './useDialog';
import { useRootNavigation } from './useRootNavigation';
import { useAccount } from './useServices';

export function useSessionMenu({
  groupId,
  id: sessionId,
  title,
}: Session): () => void {
  const { t } = useTranslation();
  const { sessions, store } = useAccount();
  const navigation = useRootNavigation();
  const showDialog = useDialog();
  const runTask = useTaskRunner();

  function deleteSession(isRecordLossConfirmed: boolean) {
    sessions.deleteSession(groupId, sessionId, { isRecordLossConfirmed });
    navigation.goBack();
  }

  function requestDelete() {
    if (!selectSessionHasAttendance(store.getState(), groupId, sessionId)) {
      runTask(() => deleteSession(false));
      return;
    }
    showDialog({
      type: 'confirm',
      title: t('session.deleteTitle', { title }),
      message: t('session.deleteMessage'),
      confirmLabel: t('session.delete'),
      isDestructive: true,
      onConfirm: () => deleteSession(true),
    });
  }

  return () =>
    showDialog({
      type: 'menu',
      title,
      items: [
        {
          label: t('session.edit'),
          icon: Pencil,
          onPress: () =>
            navigation.navigate('EditSession', { groupId, sessionId }),
        },
        {
          label: t('session.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: requestDelete,
        },
      ],
    });
}
