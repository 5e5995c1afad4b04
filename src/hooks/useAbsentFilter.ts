import { useMemo, useState } from 'react';
import type { SessionRow } from '../domain/attendance/session-rows';
import type { Person } from '../domain/people';

type Row = SessionRow<Person>;

const isAbsent = (row: Row) => row.status === 'absent';

/**
 * Narrows `rows` to the absent. Whoever was absent when the filter was turned on stays listed
 * after an edit, so that the next row does not move under the thumb.
 */
export function useAbsentFilter(rows: readonly Row[]) {
  const [pinnedIds, setPinnedIds] = useState<ReadonlySet<string> | null>(null);

  const filteredRows = useMemo(
    () =>
      pinnedIds
        ? rows.filter(row => isAbsent(row) || pinnedIds.has(row.person.id))
        : rows,
    [pinnedIds, rows],
  );

  function toggleFilter() {
    const absentIds = rows.filter(isAbsent).map(row => row.person.id);
    setPinnedIds(pinnedIds ? null : new Set(absentIds));
  }

  return { filteredRows, isFiltering: pinnedIds !== null, toggleFilter };
}
