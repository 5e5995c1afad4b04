import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { Person } from '../domain/people';
import {
  selectMemberActions,
  type MemberAction,
} from '../redux/selectors/member-selectors';
import { useAppSelector } from './useAppSelector';
import { useDialog, type ConfirmDialog, type MenuItem } from './useDialog';
import { useLastAdminGuard, useLeaveGroupItem } from './useLeaveGroup';
import { useAccount } from './useServices';

/** Returns the function that opens the menu, or null if the user can do nothing to `member`. */
export function useMemberMenu(
  member: Person,
  name: string,
): (() => void) | null {
  const { groupId, userId } = member;
  const { t } = useTranslation();
  const { groups, userId: ownUserId } = useAccount();
  const showDialog = useDialog();
  const confirmUnlessLastAdmin = useLastAdminGuard(groupId);
  const leaveItem = useLeaveGroupItem(groupId);
  const actions = useAppSelector(
    state => selectMemberActions(state, member),
    shallowEqual,
  );

  function createItem(
    action: Exclude<MemberAction, 'leave'>,
    icon: MenuItem['icon'],
    onConfirm: ConfirmDialog['onConfirm'],
  ): MenuItem {
    const label = t(`members.${action}`);
    const isDestructive = action === 'remove';
    const showConfirmation =
      userId === ownUserId ? confirmUnlessLastAdmin : showDialog;
    const confirmation: ConfirmDialog = {
      type: 'confirm',
      title: t(`members.${action}Title`, { name }),
      message: t(`members.${action}Message`),
      confirmLabel: label,
      isDestructive,
      onConfirm,
    };
    return {
      label,
      icon,
      isDestructive,
      onPress: () => showConfirmation(confirmation),
    };
  }

  function openMenu() {
    const items = {
      promote: createItem('promote', ShieldCheck, () =>
        groups.setRole(groupId, userId, 'admin'),
      ),
      demote: createItem('demote', ShieldOff, () =>
        groups.setRole(groupId, userId, 'attendee'),
      ),
      remove: createItem('remove', UserMinus, () =>
        groups.removeMember(groupId, userId),
      ),
      leave: leaveItem,
    };
    showDialog({
      type: 'menu',
      title: name,
      items: actions.map(action => items[action]),
    });
  }

  return actions.length > 0 ? openMenu : null;
}
