import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Person } from '../../domain/people';
import { useLiveCountSnapshot } from '../../hooks/useLiveCountSnapshot';
import { usePeopleSearch } from '../../hooks/usePeopleSearch';
import { useStatusSetter, type SetStatus } from '../../hooks/useStatusSetter';
import type { SessionParams } from '../../types/navigation';
import { ListBody } from '../layout/ListBody';
import { NoAttendees } from '../people/NoAttendees';
import { NoMatches } from '../people/NoMatches';
import { MissingHeader } from './MissingHeader';
import { MissingRow } from './MissingRow';

const UPDATE_INTERVAL_MS = 1_000;
/** After a touch the rows hold still, so that the next tap lands on the name it was aimed at. */
const TOUCH_PAUSE_MS = 2_500;

const getPerson = (person: Person) => person;

interface MissingListProps extends SessionParams {
  canMark: boolean;
  /** Scrolls above the list. */
  summary: ReactNode;
}

export function MissingList({
  groupId,
  sessionId,
  canMark,
  summary,
}: MissingListProps) {
  const { snapshot, pauseUpdates } = useLiveCountSnapshot(
    groupId,
    UPDATE_INTERVAL_MS,
  );
  const { query, setQuery, matches } = usePeopleSearch(
    snapshot.withoutCheckIn,
    getPerson,
  );
  const setStatus = useStatusSetter(groupId, sessionId);
  const pauseAfterTouch = () => pauseUpdates(TOUCH_PAUSE_MS);

  // A screen reader activates a row without a touch event.
  const setStatusAndPause = useCallback<SetStatus>(
    (userId, status) => {
      pauseUpdates(TOUCH_PAUSE_MS);
      setStatus(userId, status);
    },
    [pauseUpdates, setStatus],
  );

  return (
    <ListBody
      data={matches}
      keyExtractor={person => person.id}
      renderItem={({ item }) => (
        <MissingRow
          person={item}
          sessionId={sessionId}
          onSetStatus={canMark ? setStatusAndPause : null}
        />
      )}
      // Mounting a row delays the count, and most rows off screen leave before they are seen.
      windowSize={2}
      maxToRenderPerBatch={3}
      onTouchStart={pauseAfterTouch}
      onMomentumScrollEnd={pauseAfterTouch}
      summary={summary}
      header={
        snapshot.attendeeCount === 0 ? (
          <NoAttendees />
        ) : (
          <MissingHeader
            groupId={groupId}
            canMark={canMark}
            query={query}
            onQueryChange={setQuery}
          />
        )
      }
      ListHeaderComponentStyle={
        snapshot.withoutCheckIn.length === 0 && styles.fullHeight
      }
      ListEmptyComponent={query === '' ? null : NoMatches}
    />
  );
}

const styles = StyleSheet.create({
  fullHeight: { flexGrow: 1 },
});
