import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useTaskRunner } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDialog } from '../../hooks/useDialog';
import { useAccount } from '../../hooks/useServices';
import { selectRefusedResults } from '../../redux/selectors/sync-selectors';
import { Banner, BannerButton } from '../feedback/Banner';

export function RefusedResults() {
  const { t } = useTranslation();
  const account = useAccount();
  const runTask = useTaskRunner();
  const showDialog = useDialog();
  const results = useAppSelector(selectRefusedResults);

  function confirmDiscard(id: string) {
    showDialog({
      type: 'confirm',
      title: t('sync.discardResultTitle'),
      message: t('sync.discardResultMessage'),
      confirmLabel: t('sync.discardResult'),
      isDestructive: true,
      onConfirm: () => account.exports.discardRefusedResult(id),
    });
  }

  return results.map(({ id, groupName, sessionTitle, refusal }) => (
    <Banner
      key={id}
      tone="negative"
      icon={CloudOff}
      title={t('sync.refusedResultTitle')}
      message={t('sync.refusedResultMessage', {
        groupName,
        sessionTitle,
        reason: t(`failure.${refusal}`),
      })}
    >
      <BannerButton
        label={t('sync.exportResult')}
        onPress={() => runTask(() => account.exports.exportRefusedResult(id))}
      />
      <BannerButton
        label={t('sync.discardResult')}
        onPress={() => confirmDiscard(id)}
      />
    </Banner>
  ));
}
