import type { HeardCheckIn } from '../../domain/mesh/heard-check-in';
import type { Tables } from '../storage/tables';

function listRows(tables: Tables, roundId: string) {
  return tables.list('checkIns').filter(row => row.roundId === roundId);
}

/** Keeps a member's first check-in of the round. Returns false if one was already stored. */
export function saveCheckIn(
  tables: Tables,
  roundId: string,
  checkIn: HeardCheckIn,
  isNewPhone: boolean,
): boolean {
  const id = `${roundId}-${checkIn.memberNumber}`;
  const isFirst = !tables.get('checkIns', id);
  if (isFirst) {
    tables.put('checkIns', { id, roundId, checkIn, isNewPhone });
  }
  return isFirst;
}

export function listCheckIns(tables: Tables, roundId: string): HeardCheckIn[] {
  return listRows(tables, roundId).map(({ checkIn }) => checkIn);
}

export function removeCheckIns(tables: Tables, roundId: string): void {
  const ids = listRows(tables, roundId).map(({ id }) => id);
  tables.remove('checkIns', ids);
}
