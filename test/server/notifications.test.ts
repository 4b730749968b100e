import { writeNotifications } from '../../functions/src/notifications/writeNotifications';
import { createUserRequest } from '../support/accessRequests';
import { suspendUser } from '../support/administration';
import { readDocuments } from '../support/documents';
import {
  createAuthorizedPayment,
  createPendingPayment,
} from '../support/payments';
import { createTeam } from '../support/team';
import { waitUntil } from '../support/waitUntil';

let team;

beforeAll(async () => {
  team = await createTeam({
    initiator: ['initiator', 'authorizer', 'releaser'],
    authorizer: ['authorizer', 'releaser'],
    authorizer2: ['authorizer', 'administrator'],
    releaser: ['releaser'],
    suspended: ['authorizer', 'releaser', 'administrator'],
  });
  await suspendUser(team.admin, team.suspended);
});

function waitForNotifications(field, id, minimumCount) {
  return waitUntil(
    () => readDocuments(team.collections.notifications.where(field, '==', id)),
    (notifications) => notifications.length >= minimumCount
  );
}

function expectRecipients(notifications, expectedKind, actors) {
  const recipients = notifications
    .filter(({ kind }) => kind === expectedKind)
    .map(({ userId }) => userId);
  expect(recipients.sort()).toEqual(actors.map(({ uid }) => uid).sort());
}

test('a submit notifies each active authorizer except the creator', async () => {
  const { id } = await createPendingPayment(team);

  expectRecipients(
    await waitForNotifications('paymentId', id, 2),
    'needs_authorization',
    [team.authorizer, team.authorizer2]
  );
});

test('the last authorization notifies only those who may release', async () => {
  const { id } = await createAuthorizedPayment(team);

  expectRecipients(
    await waitForNotifications('paymentId', id, 3),
    'needs_release',
    [team.releaser]
  );
});

test('a batch of rejections notifies the creator of each payment', async () => {
  const payments = [
    await createPendingPayment(team),
    await createPendingPayment(team),
  ];

  await team.releaser.decidePayments('reject', payments);

  for (const { id } of payments) {
    expectRecipients(
      await waitForNotifications('paymentId', id, 3),
      'rejected',
      [team.initiator]
    );
  }
});

test('an access request notifies each active administrator', async () => {
  const { id } = await createUserRequest(team, 'newcomer');

  expectRecipients(
    await waitForNotifications('userRequestId', id, 2),
    'user_request',
    [team.admin, team.authorizer2]
  );
});

test('no kind of notification holds an amount, an account number or typed text', async () => {
  const typedText = 'Zebra 4711.00 DE89370400440532';
  const payment = await createAuthorizedPayment(team, {
    beneficiaryName: typedText,
    reference: typedText,
  });
  await team.releaser.decidePayment('reject', payment, typedText);
  const request = await createUserRequest(team, 'zebra', {
    displayName: typedText,
  });

  const notifications = [
    ...(await waitForNotifications('paymentId', payment.id, 4)),
    ...(await waitForNotifications('userRequestId', request.id, 2)),
  ];

  expect(new Set(notifications.map(({ kind }) => kind)).size).toBe(4);
  for (const { title, body } of notifications) {
    expect(`${title} ${body}`).not.toMatch(/\d|zebra/i);
  }
});

test('a redelivered receipt restores a missing notification and keeps a read mark', async () => {
  const { notifications, receipts } = team.collections;
  const payment = await createPendingPayment(team);
  const [first, second] = await waitForNotifications(
    'paymentId',
    payment.id,
    2
  );
  await notifications.doc(first.id).update({ read: true });
  await notifications.doc(second.id).delete();
  const [{ userId, requestId }] = await team.readTrail(payment.id);
  const receipt = await receipts.doc(`${userId}:${requestId}`).get();

  await writeNotifications(team.context, receipt.data());

  expect(await waitForNotifications('paymentId', payment.id, 2)).toEqual([
    { ...first, read: true },
    second,
  ]);
});
