import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOffline } from '../../redux/selectors/sync-selectors';
import { EmptyState } from '../feedback/EmptyState';
import { ListSkeleton } from '../feedback/ListSkeleton';

/** Stands for data that is not cached yet: a skeleton, or offline the reason why it cannot load. */
export function LoadingState() {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline ? (
    <EmptyState
      icon={WifiOff}
      title={t('sync.notLoadedTitle')}
      message={t('sync.notLoadedMessage')}
    />
  ) : (
    <ListSkeleton />
  );
}
