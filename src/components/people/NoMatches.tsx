import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../feedback/EmptyState';

export function NoMatches() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
    />
  );
}
