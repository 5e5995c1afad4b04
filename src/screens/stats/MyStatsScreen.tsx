import { useTranslation } from 'react-i18next';
import { ListBody } from '../../components/layout/ListBody';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { NoResults } from '../../components/stats/NoResults';
import { OwnGroupCard } from '../../components/stats/OwnGroupCard';
import { LoadingState } from '../../components/sync/LoadingState';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectHasLoadedGroups } from '../../redux/selectors/group-selectors';
import { selectOwnStatistics } from '../../redux/selectors/statistics-selectors';

export function MyStatsScreen() {
  const { t } = useTranslation();
  const statistics = useAppSelector(selectOwnStatistics);
  const hasLoaded = useAppSelector(selectHasLoadedGroups);
  return (
    <Screen>
      <ScreenHeader title={t('stats.myStats')} />
      <ListBody
        data={statistics}
        keyExtractor={({ group }) => group.id}
        renderItem={({ item }) => <OwnGroupCard statistics={item} />}
        initialNumToRender={3}
        ListEmptyComponent={hasLoaded ? NoResults : LoadingState}
      />
    </Screen>
  );
}
