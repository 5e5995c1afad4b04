import { Footer } from '../../components/layout/Footer';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ExportButton } from '../../components/stats/ExportButton';
import { GroupStatistics } from '../../components/stats/GroupStatistics';
import { OwnGroupStatistics } from '../../components/stats/OwnGroupStatistics';
import { LoadingState } from '../../components/sync/LoadingState';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsAdmin } from '../../hooks/useIsAdmin';
import { selectHasLoadedGroup } from '../../redux/selectors/group-selectors';
import type { TabProps } from '../../types/navigation';

export function GroupStatsScreen({ route }: TabProps<'Stats'>) {
  const { groupId } = route.params;
  const isAdmin = useIsAdmin(groupId);
  const hasLoaded = useAppSelector(state =>
    selectHasLoadedGroup(state, groupId),
  );

  if (!hasLoaded) {
    return (
      <ScrollBody>
        <LoadingState />
      </ScrollBody>
    );
  }
  if (!isAdmin) {
    return <OwnGroupStatistics groupId={groupId} />;
  }
  return (
    <>
      <GroupStatistics groupId={groupId} />
      <Footer>
        <ExportButton groupId={groupId} />
      </Footer>
    </>
  );
}
