import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { selectGroup } from '../redux/selectors/group-selectors';
import { selectIsLastAdmin } from '../redux/selectors/member-selectors';
import { useDialog, type ConfirmDialog, type MenuItem } from './useDialog';
import { useRootNavigation } from './useRootNavigation';
import { useAccount } from './useServices';

/** Shows the confirmation of giving up the admin role, or why the only admin cannot. */
export function useLastAdminGuard(groupId: string) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const showDialog = useDialog();

  return (confirmation: ConfirmDialog) =>
    showDialog(
      selectIsLastAdmin(store.getState(), groupId)
        ? {
            type: 'message',
            title: t('failure.lastAdmin'),
            message: t('group.lastAdminMessage'),
          }
        : confirmation,
    );
}

export function useLeaveGroupItem(groupId: string): MenuItem {
  const { t } = useTranslation();
  const { groups, store } = useAccount();
  const navigation = useRootNavigation();
  const confirmUnlessLastAdmin = useLastAdminGuard(groupId);

  function confirmLeave() {
    confirmUnlessLastAdmin({
      type: 'confirm',
      title: t('group.leaveTitle', {
        name: selectGroup(store.getState(), groupId)?.name ?? '',
      }),
      message: t('group.leaveMessage'),
      confirmLabel: t('group.leave'),
      isDestructive: true,
      async onConfirm() {
        await groups.leaveGroup(groupId);
        navigation.popToTop();
      },
    });
  }

  return {
    label: t('group.leave'),
    icon: LogOut,
    isDestructive: true,
    onPress: confirmLeave,
  };
}
