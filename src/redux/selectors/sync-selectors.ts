import type { Command } from '../../domain/commands/command';
import type { OutboxEntry } from '../slices/table-rows';
import type { RootState } from '../store';
import { createAppSelector } from './create-selector';

/** Sent by the app itself: they are not counted as changes, and refusals are not reported. */
const BACKGROUND_COMMAND_TYPES: ReadonlySet<Command['type']> = new Set([
  'startRound',
  'addCheckIns',
  'stopRound',
  'submitResult',
]);

export function isUserChange(entry: OutboxEntry): boolean {
  return entry.kind === 'profile'
    ? entry.fields.displayName !== undefined
    : !BACKGROUND_COMMAND_TYPES.has(entry.command.type);
}

export const selectUserId = (state: RootState) => state.status.userId;

export const selectEmail = (state: RootState) => state.status.email;

export const selectIsOffline = ({ status }: RootState) =>
  !status.isNetworkConnected || !status.isServerReachable;

/** Oldest first. */
export const selectOutbox = createAppSelector(
  [state => state.tables.outbox],
  outbox => Object.values(outbox).sort((a, b) => a.sequence - b.sequence),
);

export const selectQueuedCommands = createAppSelector([selectOutbox], outbox =>
  outbox.filter(entry => entry.kind === 'command'),
);

export const selectUnsentChangeCount = createAppSelector(
  [selectOutbox],
  outbox => outbox.filter(isUserChange).length,
);

/** True if signing out would leave changes, check-ins or a carried result unsent. */
export const selectHasUnsentWork = ({ tables }: RootState) =>
  [tables.outbox, tables.leadRounds, tables.checkIns].some(
    table => Object.keys(table).length > 0,
  );

/** Empty until the user has chosen one. */
export const selectDisplayName = createAppSelector(
  [selectOutbox, state => state.status.savedDisplayName],
  (outbox, savedName) =>
    outbox
      .flatMap(entry =>
        entry.kind === 'profile' ? (entry.fields.displayName ?? []) : [],
      )
      .at(-1) ?? savedName,
);

export const selectRefusedChanges = createAppSelector(
  [state => state.tables.refusedChanges],
  rows => Object.values(rows),
);

/** Results that the server refused. They stay on the phone until the user discards them. */
export const selectRefusedResults = createAppSelector(
  [state => state.tables.unsentResults],
  rows =>
    Object.values(rows).flatMap(({ refusal, ...row }) =>
      refusal === null ? [] : { ...row, refusal },
    ),
);
