import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { Timestamp } from '../../../domain';

export interface ServerContext {
  db: Firestore;
  auth: Auth;
  now: () => Timestamp;
}

/** What the transport has verified about the sender of a request. */
export interface Caller {
  uid: string | null;
  sessionId: string | null;
  /** From the claims, which can be stale: it selects a preload and nothing else. */
  orgId: string | null;
  ipAddress: string;
}

export function createServerContext(app: App): ServerContext {
  return { db: getFirestore(app), auth: getAuth(app), now: Date.now };
}
