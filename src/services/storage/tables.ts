import { SHOULD_AUTOBATCH } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../device/storage';
import type { TableName, TableRows } from '../../redux/slices/table-rows';
import {
  createEmptyTables,
  rowStored,
  rowsRemoved,
  type TablesState,
} from '../../redux/slices/tables-slice';
import type { AppStore } from '../../redux/store';
import { createScopedStorage } from './scoped-storage';
import { createStoredValue } from './stored-value';

/** The cloud can restore what these hold, so a phone with full storage still checks in. */
const OPTIONAL_TABLES: TableName[] = ['heardRounds', 'notices'];

/** Data that must survive a crash: one key a row, written before the store sees it. */
export interface Tables {
  get<Name extends TableName>(
    table: Name,
    id: string,
  ): TableRows[Name] | undefined;
  list<Name extends TableName>(table: Name): TableRows[Name][];
  put<Name extends TableName>(table: Name, row: TableRows[Name]): void;
  remove(table: TableName, ids: readonly string[]): void;
}

function getTableStorage(storage: KeyValueStorage, table: string) {
  return createScopedStorage(storage, `tables/${table}`);
}

export function readTables(storage: KeyValueStorage): TablesState {
  const tables = createEmptyTables();
  for (const [table, rows] of Object.entries<Record<string, unknown>>(tables)) {
    const tableStorage = getTableStorage(storage, table);
    for (const id of tableStorage.getAllKeys()) {
      rows[id] = createStoredValue(tableStorage, id).read();
    }
  }
  return tables;
}

export function createTables(
  storage: KeyValueStorage,
  store: AppStore,
): Tables {
  return {
    get: (table, id) => store.getState().tables[table][id],
    list: table => Object.values(store.getState().tables[table]),
    put(table, row) {
      const stored = createStoredValue(getTableStorage(storage, table), row.id);
      const writeRow = OPTIONAL_TABLES.includes(table)
        ? stored.tryWrite
        : stored.write;
      writeRow(row);
      // Check-ins can arrive faster than frames, so subscribers are notified once a frame.
      const meta = { [SHOULD_AUTOBATCH]: table === 'checkIns' };
      store.dispatch({ ...rowStored({ table, row }), meta });
    },
    remove(table, ids) {
      if (ids.length === 0) {
        return;
      }
      const tableStorage = getTableStorage(storage, table);
      ids.forEach(id => tableStorage.remove(id));
      store.dispatch(rowsRemoved({ table, ids }));
    },
  };
}
