import { useFocusEffect } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { JoinCodeCard } from '../../components/groups/JoinCodeCard';
import { MemberRow } from '../../components/groups/MemberRow';
import { SearchField } from '../../components/inputs/SearchField';
import { ListBody } from '../../components/layout/ListBody';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { WrapRow } from '../../components/layout/WrapRow';
import { NoMatches } from '../../components/people/NoMatches';
import { LoadingState } from '../../components/sync/LoadingState';
import { ThemedText } from '../../components/text/ThemedText';
import type { Person } from '../../domain/people';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsAdmin } from '../../hooks/useIsAdmin';
import { usePeopleSearch } from '../../hooks/usePeopleSearch';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useAccount } from '../../hooks/useServices';
import {
  selectGroup,
  selectHasLoadedRoster,
} from '../../redux/selectors/group-selectors';
import { selectMembersByRole } from '../../redux/selectors/member-selectors';
import type { TabProps } from '../../types/navigation';

const getPerson = (member: Person) => member;

export function MembersScreen({ route }: TabProps<'Members'>) {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { groups } = useAccount();
  const isAdmin = useIsAdmin(groupId);
  const group = useAppSelector(state => selectGroup(state, groupId));
  const hasLoaded = useAppSelector(state =>
    selectHasLoadedRoster(state, groupId),
  );
  const members = useAppSelector(state => selectMembersByRole(state, groupId));
  const { query, setQuery, matches } = usePeopleSearch(members, getPerson);

  // An admin's roster is always in sync.
  useFocusEffect(
    useCallback(
      () => (isAdmin ? undefined : groups.watchRoster(groupId)),
      [groups, groupId, isAdmin],
    ),
  );

  if (!group || !hasLoaded) {
    return (
      <ScrollBody>
        <LoadingState />
      </ScrollBody>
    );
  }

  return (
    <ListBody
      data={matches}
      keyExtractor={member => member.id}
      renderItem={({ item }) => (
        <MemberRow member={item} isCreator={item.userId === group.creatorId} />
      )}
      summary={isAdmin && <JoinCodeCard group={group} />}
      header={
        <>
          <WrapRow justifyContent="space-between">
            <ThemedText role="heading" variant="heading">
              {t('members.count', { count: members.length })}
            </ThemedText>
            {isAdmin && (
              <PillButton
                label={t('members.add')}
                icon={UserPlus}
                variant="secondary"
                isCompact
                onPress={() => navigation.navigate('AddMember', { groupId })}
              />
            )}
          </WrapRow>
          <SearchField query={query} onChange={setQuery} />
        </>
      }
      ListEmptyComponent={NoMatches}
    />
  );
}
