import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction, useFailureDialog } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { useDialog } from '../../hooks/useDialog';
import { useAccount, useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { selectLastAdminGroupNames } from '../../redux/selectors/member-selectors';
import { selectHasUnsentWork } from '../../redux/selectors/sync-selectors';
import { SPACING } from '../../themes/metrics';
import { MenuRow } from '../buttons/MenuRow';
import { Card } from '../layout/Card';

export function AccountActions() {
  const { t } = useTranslation();
  const { passkeys } = useDevice();
  const { auth } = useServices();
  const { profile, store } = useAccount();
  const showDialog = useDialog();
  const showToast = useToast();
  const passkeyAction = useAction(useFailureDialog());

  async function addPasskey() {
    if (await profile.addPasskey()) {
      showToast(t('profile.passkeyAdded'));
    }
  }

  function confirmSignOut() {
    const hasUnsentWork = selectHasUnsentWork(store.getState());
    const variant = hasUnsentWork ? 'signOutUnsent' : 'signOut';
    showDialog({
      type: 'confirm',
      title: t(`profile.${variant}Title`),
      message: t(`profile.${variant}Message`),
      confirmLabel: t(`profile.${variant}`),
      isDestructive: hasUnsentWork,
      onConfirm: auth.signOut,
    });
  }

  function confirmDelete() {
    const groupNames = selectLastAdminGroupNames(store.getState()).join(', ');
    showDialog({
      type: 'confirm',
      title: t('profile.deleteTitle'),
      message: [
        t('profile.deleteMessage'),
        groupNames && t('profile.deleteBlockedMessage', { groupNames }),
      ]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('profile.delete'),
      isDestructive: true,
      onConfirm: auth.deleteAccount,
    });
  }

  return (
    <Card>
      <View style={styles.rows}>
        {passkeys.isSupported() && (
          <MenuRow
            label={t('profile.addPasskey')}
            icon={KeyRound}
            isLoading={passkeyAction.isPending}
            onPress={() => passkeyAction.runTask(addPasskey)}
          />
        )}
        <MenuRow
          label={t('profile.signOut')}
          icon={LogOut}
          onPress={confirmSignOut}
        />
        <MenuRow
          label={t('profile.delete')}
          icon={Trash}
          isDestructive
          onPress={confirmDelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -SPACING.md },
});
