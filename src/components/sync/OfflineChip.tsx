import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOffline } from '../../redux/selectors/sync-selectors';
import { Chip } from '../feedback/Chip';

export function OfflineChip() {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline && <Chip label={t('sync.offline')} icon={WifiOff} />;
}
