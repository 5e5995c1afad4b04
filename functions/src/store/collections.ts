import { omit } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentData,
  Firestore,
} from 'firebase-admin/firestore';
import {
  CLOUD_FORMAT_VERSION,
  type AttendanceRecord,
  type AttendanceSheet,
  type CheckIn,
  type Group,
  type Membership,
  type Session,
  type User,
} from '../../../src/domain/models';
import type {
  Account,
  ExpiringDocument,
  GroupSecrets,
  JoinCode,
  Passkey,
  PurgeJob,
  RateLimitWindow,
  SignInCode,
  StoredChallenge,
  StoredCounters,
} from './private-models';

export type Collections = ReturnType<typeof createCollections>;

export function addFormatVersion(model: object): DocumentData {
  return { ...model, formatVersion: CLOUD_FORMAT_VERSION };
}

export function createCollections(firestore: Firestore) {
  function getCollection<Model extends object>(
    name: string,
  ): CollectionReference<Model> {
    return firestore.collection(name).withConverter<Model>({
      toFirestore: addFormatVersion,
      fromFirestore: snapshot =>
        omit(snapshot.data(), ['formatVersion']) as Model,
    });
  }

  return {
    users: getCollection<User>('users'),
    groups: getCollection<Group>('groups'),
    memberships: getCollection<Membership>('memberships'),
    sessions: getCollection<Session>('sessions'),
    attendanceSheets: getCollection<AttendanceSheet>('attendanceSheets'),
    attendanceRecords: getCollection<AttendanceRecord>('attendanceRecords'),
    checkIns: getCollection<CheckIn>('checkIns'),
    accounts: getCollection<Account>('accounts'),
    groupCounters: getCollection<StoredCounters>('groupCounters'),
    groupSecrets: getCollection<GroupSecrets>('groupSecrets'),
    joinCodes: getCollection<JoinCode>('joinCodes'),
    commandReceipts: getCollection<ExpiringDocument>('commandReceipts'),
    purgeJobs: getCollection<PurgeJob>('purgeJobs'),
    signInCodes: getCollection<SignInCode>('signInCodes'),
    rateLimits: getCollection<RateLimitWindow>('rateLimits'),
    passkeys: getCollection<Passkey>('passkeys'),
    passkeyChallenges: getCollection<StoredChallenge>('passkeyChallenges'),
  };
}
