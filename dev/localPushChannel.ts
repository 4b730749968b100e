import {
  collection,
  onSnapshot,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import type { Notification } from '../domain';
import { ignoreError } from '../src/services/async';
import type {
  AlertPresenter,
  PushChannel,
  PushMessage,
  Unsubscribe,
} from '../src/services/device';
import type { FirebaseClients } from '../src/services/firebase/clients';

/** Delivers the signed-in user's new notification records as push messages. */
export function createLocalPushChannel(
  { auth, firestore }: FirebaseClients,
  alerts: AlertPresenter
): PushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  let stopDelivery: Unsubscribe | undefined;

  function deliverMessage({
    id,
    userId,
    kind,
    paymentId,
    userRequestId,
  }: Notification): void {
    handlers.forEach((handler) =>
      handler({ id, userId, kind, paymentId, userRequestId })
    );
  }

  return {
    async register() {
      stopDelivery?.();
      stopDelivery = onSnapshot(
        query(
          collection(firestore, 'notifications'),
          where('userId', '==', auth.currentUser?.uid),
          where('sentAt', '>', Date.now()),
          orderBy('sentAt', 'desc')
        ),
        (snapshot) =>
          snapshot
            .docChanges()
            .filter(({ type }) => type === 'added')
            .forEach(({ doc }) => deliverMessage(doc.data() as Notification)),
        // The rules end the listener with the session.
        ignoreError
      );
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    permissionState: () => alerts.getPermission(),
  };
}
