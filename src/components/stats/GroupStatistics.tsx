import { useTranslation } from 'react-i18next';
import type { MemberTally } from '../../domain/attendance/statistics';
import type { Person } from '../../domain/people';
import { useAppSelector } from '../../hooks/useAppSelector';
import { usePeopleSearch } from '../../hooks/usePeopleSearch';
import { selectGroupStatistics } from '../../redux/selectors/statistics-selectors';
import type { GroupParams } from '../../types/navigation';
import { SearchField } from '../inputs/SearchField';
import { ListBody } from '../layout/ListBody';
import { NoAttendees } from '../people/NoAttendees';
import { NoMatches } from '../people/NoMatches';
import { SectionTitle } from '../text/SectionTitle';
import { MemberRateRow } from './MemberRateRow';
import { RateCard } from './RateCard';
import { RateChart } from './RateChart';

const getPerson = (tally: MemberTally<Person>) => tally.member;

export function GroupStatistics({ groupId }: GroupParams) {
  const { t } = useTranslation();
  const { rate, sessions, members } = useAppSelector(state =>
    selectGroupStatistics(state, groupId),
  );
  const { query, setQuery, matches } = usePeopleSearch(members, getPerson);
  const hasSessions = sessions.length > 0;
  const hasMembers = members.length > 0;

  return (
    <ListBody
      data={matches}
      keyExtractor={({ member }) => member.id}
      renderItem={({ item }) => (
        <MemberRateRow
          member={item.member}
          rate={item.rate}
          presentCount={item.presentCount}
          absentCount={item.absentCount}
        />
      )}
      summary={
        <RateCard
          groupId={groupId}
          title={t('stats.overall')}
          rate={rate}
          caption={
            hasSessions
              ? t('stats.closedSessions', { count: sessions.length })
              : t('stats.noSessions')
          }
        >
          {rate !== null && <RateChart sessions={sessions} />}
        </RateCard>
      }
      header={
        hasMembers && (
          <>
            <SectionTitle title={t('stats.byAttendee')} />
            <SearchField query={query} onChange={setQuery} />
          </>
        )
      }
      ListEmptyComponent={hasMembers ? NoMatches : NoAttendees}
    />
  );
}
