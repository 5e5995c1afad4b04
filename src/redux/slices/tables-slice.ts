import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TableName, TableRows } from './table-rows';

/** A mirror of the rows that are written straight to storage. Each table is keyed by row id. */
export type TablesState = {
  [Name in TableName]: Record<string, TableRows[Name]>;
};

export function createEmptyTables(): TablesState {
  return {
    outbox: {},
    leadRounds: {},
    heardRounds: {},
    checkIns: {},
    unsentResults: {},
    refusedChanges: {},
    notices: {},
  };
}

export const tablesSlice = createSlice({
  name: 'tables',
  initialState: createEmptyTables,
  reducers: {
    rowStored(
      state,
      action: PayloadAction<{ table: TableName; row: TableRows[TableName] }>,
    ) {
      const { table, row } = action.payload;
      state[table][row.id] = row;
    },
    rowsRemoved(
      state,
      action: PayloadAction<{ table: TableName; ids: readonly string[] }>,
    ) {
      const { table, ids } = action.payload;
      for (const id of ids) {
        delete state[table][id];
      }
    },
  },
});

export const { rowStored, rowsRemoved } = tablesSlice.actions;
