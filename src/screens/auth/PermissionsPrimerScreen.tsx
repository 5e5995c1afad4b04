import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Footer } from '../../components/layout/Footer';
import { PageIntro } from '../../components/layout/PageIntro';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PermissionReason } from '../../components/notices/PermissionReason';
import { useAccount } from '../../hooks/useServices';

const REASONS = [
  { name: 'bluetooth', icon: Bluetooth },
  { name: 'network', icon: Wifi },
  { name: 'notifications', icon: Bell },
] as const;

export function PermissionsPrimerScreen() {
  const { t } = useTranslation();
  const { permissions } = useAccount();
  return (
    <Screen>
      <ScrollBody isCentered>
        <PageIntro
          title={t('permissions.title')}
          message={t('permissions.message')}
        />
        {REASONS.map(({ name, icon }) => (
          <PermissionReason
            key={name}
            icon={icon}
            title={t(`permissions.${name}Title`)}
            message={t(`permissions.${name}Message`)}
          />
        ))}
      </ScrollBody>
      <Footer>
        <ActionButton
          label={t('common.continue')}
          task={permissions.requestAll}
        />
      </Footer>
    </Screen>
  );
}
