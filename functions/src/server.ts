import { createHmac } from 'node:crypto';
import AsyncLock from 'async-lock';
import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { Mailer } from './mailer';
import type { PushSender } from './push-sender';
import { createCollections, type Collections } from './store/collections';

export interface RelyingParty {
  id: string;
  origins: string[];
}

export interface ServerOptions {
  hashKey: string;
  mailer: Mailer;
  pushSender?: PushSender;
  relyingParty: RelyingParty;
}

/** The dependencies of every handler. */
export interface Server extends Omit<ServerOptions, 'hashKey'> {
  auth: Auth;
  firestore: Firestore;
  collections: Collections;
  /** Queues requests within this instance that would otherwise conflict and retry. */
  instanceLock: AsyncLock;
  getTime(): number;
  /** Keyed, because codes, emails and IP addresses are few enough to enumerate. */
  computeHash(text: string): string;
}

export interface AnonymousCaller {
  ipAddress: string;
}

export interface Caller extends AnonymousCaller {
  userId: string;
}

export function createServer(
  app: App,
  { hashKey, ...options }: ServerOptions,
): Server {
  const firestore = getFirestore(app);
  return {
    ...options,
    auth: getAuth(app),
    firestore,
    collections: createCollections(firestore),
    instanceLock: new AsyncLock(),
    getTime: Date.now,
    computeHash: text =>
      createHmac('sha256', hashKey).update(text).digest('hex'),
  };
}
