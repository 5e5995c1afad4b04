import type {
  AttendanceRecord,
  AttendanceSheet,
  CheckIn,
  Group,
  Membership,
  Session,
  User,
} from '../../domain/models';

export interface CollectionDocuments {
  users: User;
  groups: Group;
  memberships: Membership;
  sessions: Session;
  checkIns: CheckIn;
  attendanceSheets: AttendanceSheet;
  attendanceRecords: AttendanceRecord;
}

export type CollectionName = keyof CollectionDocuments;

export interface DocumentQuery<Name extends CollectionName> {
  collection: Name;
  documentId: string;
}

export interface FilterQuery<Name extends CollectionName> {
  collection: Name;
  equalFields: Record<string, string>;
  updatedAfter?: number;
}

export type CloudQuery<Name extends CollectionName> =
  DocumentQuery<Name> | FilterQuery<Name>;

function createDocumentQuery<Name extends CollectionName>(
  collection: Name,
  documentId: string,
): DocumentQuery<Name> {
  return { collection, documentId };
}

function createFilterQuery<Name extends CollectionName>(
  collection: Name,
  equalFields: Record<string, string>,
  updatedAfter?: number,
): FilterQuery<Name> {
  return { collection, equalFields, updatedAfter };
}

/** Every read that a phone makes. A test checks them against firestore.indexes.json. */
export const QUERIES = {
  user: (userId: string) => createDocumentQuery('users', userId),
  group: (groupId: string) => createDocumentQuery('groups', groupId),
  ownMemberships: (userId: string) =>
    createFilterQuery('memberships', { userId }),
  memberships: (groupId: string, cursor: number) =>
    createFilterQuery('memberships', { groupId }, cursor),
  sessions: (groupId: string, cursor: number) =>
    createFilterQuery('sessions', { groupId }, cursor),
  sheets: (groupId: string, cursor: number) =>
    createFilterQuery('attendanceSheets', { groupId }, cursor),
  records: (groupId: string, cursor: number, userId: string) =>
    createFilterQuery('attendanceRecords', { groupId, userId }, cursor),
  checkIns: (groupId: string, sessionId: string) =>
    createFilterQuery('checkIns', { groupId, sessionId }),
};
