import type { Timestamp } from 'firebase-admin/firestore';
import type { GroupCounters } from '../../../src/domain/group-state';
import type { VersionedKey } from '../../../src/domain/mesh/keys';

// Documents that no client can read.

/** A TTL policy deletes the document some time after `expiresAt`. */
export interface ExpiringDocument {
  expiresAt: Timestamp;
}

export interface Account {
  userId: string;
  email: string;
  countedInstallId: string | null;
  /** Reported by the counted phone. */
  canScan: boolean;
  /** Incremented by every transaction on the account, so that concurrent ones conflict. */
  revision: number;
}

export interface StoredCounters extends GroupCounters {
  /** The `updatedAt` of the group's latest change. */
  updatedAt: number;
}

export interface GroupSecrets {
  groupKey: string;
  /** Newest first. */
  adminSecrets: [VersionedKey, ...VersionedKey[]];
}

export interface JoinCode {
  groupId: string;
}

export interface PurgeJob {
  groupId: string;
  /** Null when the whole group was deleted. */
  sessionId: string | null;
}

export interface SignInCode extends ExpiringDocument {
  codeHash: string;
  guessCount: number;
}

export interface RateLimitWindow extends ExpiringDocument {
  eventCount: number;
}

export interface Passkey {
  userId: string;
  /** Base64url, as is `publicKey`. */
  credentialId: string;
  publicKey: string;
  signatureCount: number;
}

export interface StoredChallenge extends ExpiringDocument {
  challenge: string;
  /** The registering user, or null for a sign-in. */
  userId: string | null;
}
