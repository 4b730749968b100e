import { DAY_MS, HOUR_MS } from '../../../domain';
import { setRoles } from '../../support/administration';
import { createIsolatedContext } from '../../support/isolatedContext';
import { expectRefusal } from '../../support/outcomes';
import {
  cancelDraft,
  createDraft,
  createPendingPayment,
  updateDraft,
} from '../../support/payments';
import { signInWithKey } from '../../support/sessions';
import { createTeam } from '../../support/team';

const context = createIsolatedContext();
let team;

beforeAll(async () => {
  team = await createTeam(
    { initiator: ['initiator'], colleague: ['initiator'] },
    { context }
  );
});
afterEach(() => context.resetClock());

async function readActions({ id }) {
  return (await team.readTrail(id)).map(({ action }) => action);
}

test('typed fields are stored in canonical form', async () => {
  const draft = await createDraft(team, {
    beneficiaryName: '  Acme GmbH ',
    beneficiaryAccount: 'iban de89 3704 0044 0532 0130 00',
    bankCode: 'coba de ff',
    amount: '012.5',
  });

  expect(await team.readPayment(draft.id)).toMatchObject({
    status: 'draft',
    beneficiaryName: 'Acme GmbH',
    beneficiaryAccount: 'DE89370400440532013000',
    bankCode: 'COBADEFF',
    amount: '12.50',
  });
});

test('an edit raises the version', async () => {
  const edited = await updateDraft(team.initiator, await createDraft(team), {
    changes: { amount: '7.00' },
  });

  expect(edited).toMatchObject({ status: 'draft', amount: '7.00', version: 2 });
});

test('submitting an unchanged draft records no edit', async () => {
  const payment = await updateDraft(team.initiator, await createDraft(team), {
    submit: true,
  });

  expect(await readActions(payment)).toEqual(['edit', 'submit']);
});

test('submitting with changes records the edit, and counts authorizations anew', async () => {
  const payment = await updateDraft(team.initiator, await createDraft(team), {
    changes: { amount: '200000.00' },
    submit: true,
  });

  expect(payment.requiredAuthorizations).toBe(2);
  expect(await readActions(payment)).toEqual(['edit', 'edit', 'submit']);
});

test('the creator cancels a draft', async () => {
  const { id } = await cancelDraft(team.initiator, await createDraft(team));

  expect((await team.readPayment(id)).status).toBe('cancelled');
});

test('an amount over the available balance is accepted', async () => {
  const payment = await createPendingPayment(team, { amount: '9000000.00' });

  expect(payment.status).toBe('pending_authorization');
});

describe.each([
  ['edit', updateDraft],
  ['submit', (actor, draft) => updateDraft(actor, draft, { submit: true })],
  ['cancel', cancelDraft],
])('%s is refused', (action, changeDraft) => {
  test('to another initiator', async () => {
    await expectRefusal(
      changeDraft(team.colleague, await createDraft(team)),
      'not_creator'
    );
  });

  test('after submit', async () => {
    await expectRefusal(
      changeDraft(team.initiator, await createPendingPayment(team)),
      'wrong_state'
    );
  });

  test('with a stale version', async () => {
    const draft = await createDraft(team);
    await updateDraft(team.initiator, draft);

    await expectRefusal(changeDraft(team.initiator, draft), 'version_conflict');
  });

  test('to a creator who lost the initiator role', async () => {
    const creator = await team.addMember(`creator-${action}`, ['initiator']);
    const draft = await creator.saveDraft(team.buildFields());
    await setRoles(team.admin, creator, ['viewer']);

    await expectRefusal(changeDraft(creator, draft), 'missing_role');
  });
});

test.each([
  { amount: '0.00' },
  { amount: '-1.00' },
  { amount: '1.001' },
  { amount: '1e3' },
  { amount: '1.50', currency: 'JPY' },
  { amount: '99999999999999.00' },
  { currency: 'XAU' },
  { beneficiaryName: ' ' },
  { beneficiaryName: 'Acme\u202E' },
  { beneficiaryAccount: 'DE89370400440532013001' },
  { beneficiaryAccount: '12345678', bankCode: '' },
  { reference: 'R'.repeat(36) },
  { valueDate: '2999-02-30' },
  { status: 'authorized' },
])('the server refuses the fields %j', async (overrides) => {
  await expectRefusal(createPendingPayment(team, overrides), 'invalid_input');
});

test("a value date is judged in the organization's time zone", async () => {
  // 23:30 UTC tomorrow is already the day after in Berlin.
  context.advanceClock(2 * DAY_MS - (context.now() % DAY_MS) - HOUR_MS / 2);
  await signInWithKey(team.initiator);
  const utcDate = new Date(context.now()).toISOString().slice(0, 10);

  await expectRefusal(
    createPendingPayment(team, { valueDate: utcDate }),
    'value_date_in_past'
  );
});
