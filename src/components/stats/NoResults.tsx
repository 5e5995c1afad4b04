import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../feedback/EmptyState';

export function NoResults() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ChartColumn}
      title={t('stats.emptyTitle')}
      message={t('stats.emptyMessage')}
    />
  );
}
