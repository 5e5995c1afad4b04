import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectUnsentChangeCount } from '../../redux/selectors/sync-selectors';
import { Chip } from '../feedback/Chip';

export function PendingChip() {
  const { t } = useTranslation();
  const count = useAppSelector(selectUnsentChangeCount);
  return (
    count > 0 && (
      <Chip
        label={t('sync.pending', { count })}
        tone="warning"
        icon={CloudUpload}
      />
    )
  );
}
