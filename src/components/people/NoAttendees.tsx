import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../feedback/EmptyState';

export function NoAttendees() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Users}
      title={t('stats.noAttendeesTitle')}
      message={t('stats.noAttendeesMessage')}
    />
  );
}
