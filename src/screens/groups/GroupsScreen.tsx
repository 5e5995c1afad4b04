import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { GroupCard } from '../../components/groups/GroupCard';
import { GroupsHeader } from '../../components/groups/GroupsHeader';
import { Footer } from '../../components/layout/Footer';
import { ListBody } from '../../components/layout/ListBody';
import { Screen } from '../../components/layout/Screen';
import { CountedPhoneBanner } from '../../components/notices/CountedPhoneBanner';
import { LiveRoundBanners } from '../../components/notices/LiveRoundBanners';
import { PermissionBanner } from '../../components/notices/PermissionBanner';
import { ResultCards } from '../../components/notices/ResultCards';
import { LoadingState } from '../../components/sync/LoadingState';
import { RefusedChanges } from '../../components/sync/RefusedChanges';
import { RefusedResults } from '../../components/sync/RefusedResults';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { usePalette } from '../../hooks/usePalette';
import { useAccount } from '../../hooks/useServices';
import {
  selectGroupSummaries,
  selectHasLoadedGroups,
} from '../../redux/selectors/group-selectors';
import type { StackProps } from '../../types/navigation';

export function GroupsScreen({ navigation }: StackProps<'Groups'>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { sync } = useAccount();
  const refresh = useAction();
  const summaries = useAppSelector(selectGroupSummaries);
  const hasLoaded = useAppSelector(selectHasLoadedGroups);
  const isEmpty = hasLoaded && summaries.length === 0;

  return (
    <Screen>
      <GroupsHeader />
      <RefusedChanges />
      <ListBody
        data={summaries}
        keyExtractor={({ group }) => group.id}
        renderItem={({ item }) => <GroupCard {...item} />}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={() => refresh.runTask(sync.refresh)}
            tintColor={palette.mutedText}
          />
        }
        header={
          <>
            <LiveRoundBanners />
            <PermissionBanner />
            <CountedPhoneBanner />
            <RefusedResults />
            <ResultCards />
          </>
        }
        ListEmptyComponent={
          isEmpty ? (
            <EmptyState
              icon={Users}
              tone="positive"
              title={t('groups.emptyTitle')}
              message={t('groups.emptyMessage')}
            />
          ) : (
            <LoadingState />
          )
        }
      />
      <Footer>
        <ButtonRow>
          <PillButton
            label={t('groups.create')}
            variant={isEmpty ? 'primary' : 'secondary'}
            onPress={() => navigation.navigate('CreateGroup')}
          />
          <PillButton
            label={t('groups.join')}
            variant="secondary"
            onPress={() => navigation.navigate('JoinGroup')}
          />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}
