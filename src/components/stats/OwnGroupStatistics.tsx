import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectOwnStatistics } from '../../redux/selectors/statistics-selectors';
import type { GroupParams } from '../../types/navigation';
import { ListBody } from '../layout/ListBody';
import { NoResults } from './NoResults';
import { OwnRateCard } from './OwnRateCard';
import { OwnResultRow } from './OwnResultRow';

export function OwnGroupStatistics({ groupId }: GroupParams) {
  const { t } = useTranslation();
  const statistics = useAppSelector(state =>
    selectOwnStatistics(state).find(({ group }) => group.id === groupId),
  );
  return (
    <ListBody
      data={statistics?.results}
      keyExtractor={({ session }) => session.id}
      renderItem={({ item }) => (
        <OwnResultRow session={item.session} status={item.status} />
      )}
      header={
        statistics && (
          <OwnRateCard title={t('stats.own')} statistics={statistics} />
        )
      }
      ListEmptyComponent={NoResults}
    />
  );
}
