import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsUnsynced } from '../../redux/selectors/session-selectors';
import { Chip } from '../feedback/Chip';

interface UnsyncedChipProps {
  groupOrSessionId: string;
}

export function UnsyncedChip({ groupOrSessionId }: UnsyncedChipProps) {
  const { t } = useTranslation();
  const isUnsynced = useAppSelector(state =>
    selectIsUnsynced(state, groupOrSessionId),
  );
  return (
    isUnsynced && (
      <Chip label={t('sync.unsynced')} tone="warning" icon={CloudUpload} />
    )
  );
}
