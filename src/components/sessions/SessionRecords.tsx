import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SessionRow } from '../../domain/attendance/session-rows';
import type { Session } from '../../domain/models';
import type { Person } from '../../domain/people';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAbsentFilter } from '../../hooks/useAbsentFilter';
import { usePeopleSearch } from '../../hooks/usePeopleSearch';
import { useStatusSetter } from '../../hooks/useStatusSetter';
import { selectHasLoadedGroup } from '../../redux/selectors/group-selectors';
import { selectSessionRows } from '../../redux/selectors/session-selectors';
import { SPACING } from '../../themes/metrics';
import { EmptyState } from '../feedback/EmptyState';
import { FilterToggle } from '../inputs/FilterToggle';
import { SearchField } from '../inputs/SearchField';
import { ListBody } from '../layout/ListBody';
import { WrapRow } from '../layout/WrapRow';
import { NoAttendees } from '../people/NoAttendees';
import { NoMatches } from '../people/NoMatches';
import { LoadingState } from '../sync/LoadingState';
import { UnsyncedChip } from '../sync/UnsyncedChip';
import { ThemedText } from '../text/ThemedText';
import { SessionOverview } from './SessionOverview';
import { StatusRow } from './StatusRow';

const getPerson = (row: SessionRow<Person>) => row.person;

interface SessionRecordsProps {
  session: Session;
}

/** An admin's view of a session: its figures, then each attendee's editable status. */
export function SessionRecords({ session }: SessionRecordsProps) {
  const { groupId, id: sessionId } = session;
  const { t } = useTranslation();
  const hasLoaded = useAppSelector(state =>
    selectHasLoadedGroup(state, groupId),
  );
  const rows = useAppSelector(state =>
    selectSessionRows(state, groupId, sessionId),
  );
  const { filteredRows, isFiltering, toggleFilter } = useAbsentFilter(rows);
  const { query, setQuery, matches } = usePeopleSearch(filteredRows, getPerson);
  const setStatus = useStatusSetter(groupId, sessionId);

  function renderEmptyState() {
    if (!hasLoaded) {
      return <LoadingState />;
    }
    if (rows.length === 0) {
      return <NoAttendees />;
    }
    return filteredRows.length > 0 ? (
      <NoMatches />
    ) : (
      <EmptyState
        icon={CheckCheck}
        tone="positive"
        title={t('session.noAbsenteesTitle')}
        message={t('session.noAbsenteesMessage')}
      />
    );
  }

  return (
    <ListBody
      data={matches}
      keyExtractor={row => row.person.id}
      renderItem={({ item }) => <StatusRow {...item} onSetStatus={setStatus} />}
      summary={<SessionOverview session={session} />}
      header={
        rows.length > 0 && (
          <>
            <WrapRow justifyContent="space-between">
              <ThemedText role="heading" variant="heading">
                {t('session.attendees')}
              </ThemedText>
              <UnsyncedChip groupOrSessionId={sessionId} />
            </WrapRow>
            <View style={styles.filters}>
              <View style={styles.search}>
                <SearchField query={query} onChange={setQuery} />
              </View>
              <FilterToggle
                label={t('status.absent')}
                isOn={isFiltering}
                onToggle={toggleFilter}
              />
            </View>
          </>
        )
      }
      ListEmptyComponent={renderEmptyState()}
    />
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  search: { flexGrow: 1, flexBasis: 170 },
});
