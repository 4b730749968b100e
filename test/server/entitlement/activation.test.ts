import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '../../../domain';
import { activateAccount, signInAs } from '../../support/accessRequests';
import { inviteUser } from '../../support/administration';
import { readDocuments } from '../../support/documents';
import { createIsolatedContext } from '../../support/isolatedContext';
import {
  expectRefusal,
  getOutcome,
  getSortedOutcomes,
} from '../../support/outcomes';
import { createTeam } from '../../support/team';

const context = createIsolatedContext();
let team;
let userId;
let invitation;

beforeAll(async () => {
  team = await createTeam({}, { context, hasAccount: false });
});

beforeEach(async () => {
  userId = randomUUID();
  invitation = await inviteUser(team.admin, userId);
});

afterEach(() => {
  context.resetClock();
  jest.restoreAllMocks();
});

function sendCode(code = invitation.activationCode) {
  return activateAccount(team, userId, code);
}

function reissueCode() {
  return team.admin.sendWithProof('reissueActivationCode', {
    uid: invitation.uid,
  });
}

describe('an activation code', () => {
  test('sets the password, in any case and spacing', async () => {
    await sendCode(
      ` ${invitation.activationCode.toLowerCase().replaceAll('-', ' ')} `
    );

    expect((await signInAs(team, userId)).uid).toBe(invitation.uid);
  });

  test('works once', async () => {
    await sendCode();
    context.advanceClock(10 * MINUTE_MS);

    await expectRefusal(sendCode(), 'activation_failed');
  });

  test('works once when sent twice at the same moment', async () => {
    expect(await getSortedOutcomes([sendCode(), sendCode()])).toEqual([
      'activation_failed',
      'ok',
    ]);
  });

  test('expires after 7 days', async () => {
    context.advanceClock(7 * DAY_MS);

    await expectRefusal(sendCode(), 'activation_failed');
  });

  test.each([
    [4, 'ok'],
    [5, 'activation_failed'],
  ])('after %i wrong codes gives %s', async (attemptCount, expectedOutcome) => {
    for (let index = 0; index < attemptCount; index += 1) {
      await expectRefusal(sendCode('AAAA-AAAA-AAAA'), 'activation_failed');
    }

    expect(await getOutcome(sendCode())).toBe(expectedOutcome);
  });

  test('does not activate another user', async () => {
    const { activationCode } = await inviteUser(team.admin, randomUUID());

    await expectRefusal(sendCode(activationCode), 'activation_failed');
  });

  test('is stored in neither its record nor a receipt', async () => {
    const { activations, receipts } = team.collections;
    const storedText = JSON.stringify([
      await readDocuments(activations),
      await readDocuments(receipts),
    ]);

    expect(storedText.replaceAll('-', '')).not.toContain(
      invitation.activationCode.replaceAll('-', '')
    );
  });

  test('works again two minutes after Auth failed', async () => {
    jest
      .spyOn(context.auth, 'createUser')
      .mockRejectedValueOnce(new Error('Auth is unavailable'));
    await expect(sendCode()).rejects.toThrow('Auth is unavailable');
    context.advanceClock(2 * MINUTE_MS);

    expect(await getOutcome(sendCode())).toBe('ok');
  });
});

describe('reissueActivationCode', () => {
  test('replaces the earlier code', async () => {
    const { activationCode } = await reissueCode();

    await expectRefusal(sendCode(), 'activation_failed');
    expect(await getOutcome(sendCode(activationCode))).toBe('ok');
  });

  test('is refused once the user has activated', async () => {
    await sendCode();

    await expectRefusal(reissueCode(), 'user_changed');
  });
});

test('addUser refuses a user ID that is taken', async () => {
  context.advanceClock(10 * MINUTE_MS);

  await expectRefusal(
    inviteUser(team.admin, userId.toUpperCase()),
    'user_id_taken'
  );
});
