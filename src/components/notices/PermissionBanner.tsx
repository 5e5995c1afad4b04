import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsPermissionRefused } from '../../redux/selectors/device-selectors';
import { Banner } from '../feedback/Banner';
import { SettingsButton } from './SettingsButton';

export function PermissionBanner() {
  const { t } = useTranslation();
  const isRefused = useAppSelector(selectIsPermissionRefused);
  return (
    isRefused && (
      <Banner
        tone="warning"
        icon={BluetoothOff}
        title={t('permissions.refusedTitle')}
        message={t('permissions.refusedMessage')}
      >
        <SettingsButton variant="onTint" isCompact />
      </Banner>
    )
  );
}
