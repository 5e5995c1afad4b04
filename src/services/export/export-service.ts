import { requireSession } from '../../domain/commands/session-commands';
import type { GroupState } from '../../domain/group-state';
import { Refusal } from '../../domain/refusal';
import { selectGroupState } from '../../redux/selectors/group-state-selectors';
import { selectGroupStatistics } from '../../redux/selectors/statistics-selectors';
import type { AccountContext } from '../context';
import { createGroupFile, createSessionFile } from './attendance-files';

/** Exports read the cache and the outbox, so they work offline. */
export interface ExportService {
  exportSession(groupId: string, sessionId: string): Promise<void>;
  exportGroup(groupId: string): Promise<void>;
  exportRefusedResult(id: string): Promise<void>;
  discardRefusedResult(id: string): void;
}

export function createExportService({
  device,
  i18n,
  store,
  tables,
}: AccountContext): ExportService {
  function requireGroupState(groupId: string): GroupState {
    const state = selectGroupState(store.getState(), groupId);
    if (!state) {
      throw new Refusal('notMember', `group ${groupId} is not on this phone`);
    }
    return state;
  }

  return {
    async exportSession(groupId, sessionId) {
      const state = requireGroupState(groupId);
      const session = requireSession(state, sessionId);
      await device.shareCsv(createSessionFile(i18n.t, state, session));
    },
    async exportGroup(groupId) {
      const { group } = requireGroupState(groupId);
      const statistics = selectGroupStatistics(store.getState(), groupId);
      await device.shareCsv(createGroupFile(i18n.t, group, statistics));
    },
    async exportRefusedResult(id) {
      const row = tables.get('unsentResults', id);
      if (row) {
        await device.shareCsv(row.file);
      }
    },
    discardRefusedResult: id => tables.remove('unsentResults', [id]),
  };
}
