import { GrpcStatus } from 'firebase-admin/firestore';
import type { Notification, NotificationKind } from '../../../domain';
import { getCollections } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { Receipt } from '../core/records';

// Fixed text, so that no amount, account number or typed text can reach an alert.
// The app shows its own translation of each kind.
const TEXT_BY_KIND: Record<
  NotificationKind,
  Pick<Notification, 'title' | 'body'>
> = {
  needs_authorization: {
    title: 'Payment to authorize',
    body: 'A payment is waiting for your authorization.',
  },
  needs_release: {
    title: 'Payment to release',
    body: 'A payment is ready for you to release.',
  },
  rejected: {
    title: 'Payment rejected',
    body: 'One of your payments was rejected.',
  },
  user_request: {
    title: 'Access request',
    body: 'Someone has asked for access to your organization.',
  },
};

function buildNotifications({ events, at }: Receipt): Notification[] {
  return events.flatMap(({ kind, paymentId, userRequestId, recipients }) =>
    recipients.map((userId) => ({
      id: `${paymentId ?? userRequestId}_${kind}_${userId}`,
      userId,
      paymentId,
      userRequestId,
      kind,
      ...TEXT_BY_KIND[kind],
      read: false,
      sentAt: at,
    }))
  );
}

/** Creates the receipt's missing notifications. A repeat neither doubles one nor marks it unread. */
export async function writeNotifications(
  { db }: ServerContext,
  receipt: Receipt
): Promise<void> {
  const records = buildNotifications(receipt);
  if (records.length === 0) {
    return;
  }
  const { notifications } = getCollections(db);
  const writer = db.bulkWriter({ throttling: false });
  const writes = records.map((record) =>
    writer
      .create(notifications.doc(record.id), record)
      .catch(ignoreExistingDocument)
  );
  await Promise.all([...writes, writer.close()]);
}

function ignoreExistingDocument(error: { code: GrpcStatus }): void {
  if (error.code !== GrpcStatus.ALREADY_EXISTS) {
    throw error;
  }
}
