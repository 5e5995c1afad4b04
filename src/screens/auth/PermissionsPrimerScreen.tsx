import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/buttons/ActionButton';
import { IconBadge } from '../../components/feedback/IconBadge';
import { Footer } from '../../components/layout/Footer';
import { ListRow } from '../../components/layout/ListRow';
import { PageIntro } from '../../components/layout/PageIntro';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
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
          <ListRow
            key={name}
            leading={<IconBadge icon={icon} tone="positive" size={44} />}
            title={t(`permissions.${name}Title`)}
            caption={t(`permissions.${name}Message`)}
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
