import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createOwnSheet } from '../../domain/attendance/sheet';
import type { GroupState } from '../../domain/group-state';
import { isAdmin } from '../../domain/membership';
import type {
  AttendanceRecord,
  AttendanceSheet,
  Group,
  GroupDocument,
  Membership,
  Session,
} from '../../domain/models';

/** The collections that are listened to from an `updatedAt` cursor. */
export interface CursorDocuments {
  memberships: Membership[];
  sessions: Session[];
  sheets: AttendanceSheet[];
  records: AttendanceRecord[];
}

export type CursorName = keyof CursorDocuments;

export interface CachedGroup extends Pick<
  GroupState,
  'memberships' | 'sessions' | 'sheets'
> {
  group: Group | null;
  /** A cursor is absent until its listener has delivered once. */
  cursors: Partial<Record<CursorName, number>>;
}

/** The server's state as last seen. Both records are keyed by group id. */
export interface CacheState {
  hasLoadedMemberships: boolean;
  /** Ended memberships stay, so that a late reply cannot bring a group back. */
  ownMemberships: Record<string, Membership>;
  groups: Record<string, CachedGroup>;
}

interface ReceivedDocuments extends Partial<CursorDocuments> {
  groupId: string;
  group?: Group;
  /** Set by listeners only: a reply may have skipped earlier changes. */
  cursorName?: CursorName;
}

const initialState: CacheState = {
  hasLoadedMemberships: false,
  ownMemberships: {},
  groups: {},
};

function isNewer(document: GroupDocument, cached?: GroupDocument | null) {
  return !cached || document.updatedAt > cached.updatedAt;
}

function storeIfNewer<Document extends GroupDocument>(
  documents: Record<string, Document>,
  key: string,
  document: Document,
): void {
  if (isNewer(document, documents[key])) {
    documents[key] = document;
  }
}

function storeOwnMembership(state: CacheState, membership: Membership): void {
  const { groupId } = membership;
  const previous = state.ownMemberships[groupId];
  if (!isNewer(membership, previous)) {
    return;
  }
  state.ownMemberships[groupId] = membership;
  if (!membership.active) {
    delete state.groups[groupId];
    return;
  }
  const cached = state.groups[groupId] ?? {
    group: null,
    memberships: {},
    sessions: {},
    sheets: {},
    cursors: {},
  };
  cached.memberships[membership.userId] = membership;
  if (previous?.role !== membership.role) {
    // The role decides whose records this phone may hold.
    cached.sheets = {};
    delete cached.cursors.sheets;
    delete cached.cursors.records;
  }
  state.groups[groupId] = cached;
}

function storeDocuments(state: CacheState, received: ReceivedDocuments): void {
  const { groupId, group, cursorName } = received;
  const cached = state.groups[groupId];
  if (!cached) {
    return;
  }
  if (group && isNewer(group, cached.group)) {
    cached.group = group;
  }
  for (const membership of received.memberships ?? []) {
    storeIfNewer(cached.memberships, membership.userId, membership);
  }
  if (isAdmin(state.ownMemberships[groupId])) {
    received.sheets?.forEach(sheet =>
      storeIfNewer(cached.sheets, sheet.id, sheet),
    );
  } else {
    for (const record of received.records ?? []) {
      cached.sheets[record.sessionId] = createOwnSheet(record);
    }
  }
  for (const session of received.sessions ?? []) {
    storeIfNewer(cached.sessions, session.id, session);
    if (session.deleted) {
      delete cached.sheets[session.id];
    }
  }
  if (cursorName) {
    const times = (received[cursorName] ?? []).map(
      ({ updatedAt }) => updatedAt,
    );
    cached.cursors[cursorName] = Math.max(
      cached.cursors[cursorName] ?? 0,
      ...times,
    );
  }
}

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    ownMembershipsReceived(state, { payload }: PayloadAction<Membership[]>) {
      state.hasLoadedMemberships = true;
      payload.forEach(membership => storeOwnMembership(state, membership));
    },
    documentsReceived(state, { payload }: PayloadAction<ReceivedDocuments>) {
      storeDocuments(state, payload);
    },
  },
});

export const { ownMembershipsReceived, documentsReceived } = cacheSlice.actions;
