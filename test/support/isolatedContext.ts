import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { randomBytes } from 'node:crypto';
import { getEmulatorContext } from '../../dev/emulators/serverContext';

/**
 * A server context with an empty database and a clock of its own, for the direct
 * transport. No trigger fires on it, and its rates and market flags are private.
 */
export function createIsolatedContext() {
  const projectId = `demo-${randomBytes(6).toString('hex')}`;
  let clockOffsetMs = 0;
  return {
    auth: getEmulatorContext().auth,
    db: getFirestore(initializeApp({ projectId }, projectId)),
    now: () => Date.now() + clockOffsetMs,
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
    resetClock() {
      clockOffsetMs = 0;
    },
  };
}
