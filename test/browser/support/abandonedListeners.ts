import { getEmulatorContext } from '../../../dev/emulators/serverContext';
import { WINDOW_STATUSES } from '../../../src/stores/dataStore';

/**
 * The emulator keeps a closed page's listeners and evaluates them on every
 * write, which slows all later tests. It drops one only when its result changes
 * and the rules refuse it. So this ends the session and changes every result.
 */
export async function dropAbandonedListeners({ orgId, uid, sessionId }) {
  const { db } = getEmulatorContext();
  const sortKeys = {
    name: '',
    displayName: '',
    valueDate: '',
    createdAt: 0,
    updatedAt: Date.now(),
    sentAt: Date.now(),
  };
  const markers = [
    ...WINDOW_STATUSES.map((status) => ['payments', status]),
    ['userRequests', 'pending'],
    ['users', 'active'],
    ['accounts', null],
    ['notifications', null],
  ].map(([collection, status]) => ({
    ref: db.collection(collection).doc(),
    data: { orgId, userId: uid, status, ...sortKeys },
  }));

  const creation = db.batch().delete(db.doc(`sessions/${sessionId}`));
  for (const path of [
    `organizations/${orgId}`,
    `users/${uid}`,
    'rates/latest',
  ]) {
    creation.set(
      db.doc(path),
      { lastTestSessionId: sessionId },
      { merge: true }
    );
  }
  markers.forEach(({ ref, data }) => creation.create(ref, data));
  await creation.commit();

  const removal = db.batch();
  markers.forEach(({ ref }) => removal.delete(ref));
  await removal.commit();
}
