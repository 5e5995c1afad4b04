import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Group } from '../domain/models';
import { useDialog, type MenuItem } from './useDialog';
import { useIsAdmin } from './useIsAdmin';
import { useLeaveGroupItem } from './useLeaveGroup';
import { useRootNavigation } from './useRootNavigation';
import { useAccount } from './useServices';

export function useGroupMenu({ id: groupId, name }: Group): () => void {
  const { t } = useTranslation();
  const { groups } = useAccount();
  const navigation = useRootNavigation();
  const showDialog = useDialog();
  const isAdmin = useIsAdmin(groupId);
  const leaveItem = useLeaveGroupItem(groupId);

  function confirmDelete() {
    showDialog({
      type: 'confirm',
      title: t('group.deleteTitle', { name }),
      message: t('group.deleteMessage'),
      confirmLabel: t('group.delete'),
      isDestructive: true,
      async onConfirm() {
        await groups.deleteGroup(groupId);
        navigation.popToTop();
      },
    });
  }

  const adminItems: MenuItem[] = [
    {
      label: t('group.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditGroup', { groupId }),
    },
    leaveItem,
    {
      label: t('group.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: confirmDelete,
    },
  ];

  return () =>
    showDialog({
      type: 'menu',
      title: name,
      items: isAdmin ? adminItems : [leaveItem],
    });
}
