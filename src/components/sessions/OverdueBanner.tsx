import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../domain/models';
import { useDialog } from '../../hooks/useDialog';
import { useAccount } from '../../hooks/useServices';
import { Banner, BannerButton } from '../feedback/Banner';

interface OverdueBannerProps {
  session: Session;
}

export function OverdueBanner({ session }: OverdueBannerProps) {
  const { t } = useTranslation();
  const { sessions } = useAccount();
  const showDialog = useDialog();

  function confirmClose() {
    showDialog({
      type: 'confirm',
      title: t('session.closeOverdueTitle'),
      message: t('session.closeOverdueMessage'),
      confirmLabel: t('session.closeOverdue'),
      isDestructive: true,
      onConfirm: () =>
        sessions.closeOverdueSession(session.groupId, session.id),
    });
  }

  return (
    <Banner
      tone="warning"
      icon={Hourglass}
      title={t('session.overdueTitle')}
      message={t('session.overdueMessage')}
    >
      <BannerButton label={t('session.closeOverdue')} onPress={confirmClose} />
    </Banner>
  );
}
