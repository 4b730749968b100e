import { chunk } from 'es-toolkit';
import { MAX_BATCH_SIZE } from '../../../domain';
import { clonePayments } from '../../support/clonePayments';
import { createIsolatedContext } from '../../support/isolatedContext';
import {
  createAuthorizedPayment,
  createPendingPayment,
  createReleasedPayment,
  PAYMENT_MEMBERS,
} from '../../support/payments';
import { createTeam } from '../../support/team';
import { waitUntil } from '../../support/waitUntil';

function readJournal({ collections, orgId }) {
  return collections.releaseJournals.doc(orgId).get();
}

test('a release that the trigger has applied counts once', async () => {
  const team = await createTeam(PAYMENT_MEMBERS);
  const { beneficiaryName } = await createReleasedPayment(team);
  await waitUntil(
    () => readJournal(team),
    ({ exists }) => !exists
  );

  const { riskSignals } = await createPendingPayment(team, { beneficiaryName });
  expect(riskSignals[0]).toMatchObject({
    kind: 'changed_account',
    paidCount: 1,
  });
});

test('without the trigger, a release applies a journal that has outgrown its limit', async () => {
  const team = await createTeam(PAYMENT_MEMBERS, {
    context: createIsolatedContext(),
  });
  const payments = await clonePayments(
    team,
    await createAuthorizedPayment(team),
    201
  );
  for (const batch of chunk(payments, MAX_BATCH_SIZE)) {
    await team.releaser.decidePayments('release', batch);
  }

  expect((await readJournal(team)).exists).toBe(false);
  expect((await team.collections.payeeNames.get()).size).toBe(201);
});
