import { DAY_MS, MINUTE_MS } from '../../../domain';
import { decodeIdToken } from '../../../functions/src/access/proof';
import { createIsolatedContext } from '../../support/isolatedContext';
import {
  expectRefusal,
  getOutcome,
  getSortedOutcomes,
} from '../../support/outcomes';
import {
  createChallengeProof,
  createUnspentProof,
  openSession,
  signInWithKey,
} from '../../support/sessions';
import { createTeam } from '../../support/team';

const context = createIsolatedContext();
let team;
let admin;

beforeAll(async () => {
  team = await createTeam({}, { context, hasAccount: false });
  admin = team.admin;
});
afterEach(() => context.resetClock());

describe.each([
  ['password proof', createUnspentProof, 'proof_spent'],
  ['challenge', createChallengeProof, 'proof_invalid'],
])('a %s', (_kind, createProof, replayCode) => {
  test.each([
    [1, 'ok'],
    [2.1, 'proof_invalid'],
  ])('used after %d minutes gives %s', async (minuteCount, expectedOutcome) => {
    const proof = await createProof(admin);
    context.advanceClock(minuteCount * MINUTE_MS);

    expect(await getOutcome(openSession(admin, proof))).toBe(expectedOutcome);
  });

  test('sent twice at once opens one session', async () => {
    const proof = await createProof(admin);

    expect(
      await getSortedOutcomes([
        openSession(admin, proof),
        openSession(admin, proof),
      ])
    ).toEqual(['ok', replayCode]);
  });
});

describe('a device key', () => {
  test('lapses 30 days after the last password, although it was used since', async () => {
    context.advanceClock(29 * DAY_MS);
    await signInWithKey(admin);
    context.advanceClock(DAY_MS);

    await expectRefusal(signInWithKey(admin), 'biometric_key_invalid');
  });

  test.each([
    ['sign-in', () => admin.signIn()],
    [
      'unlock',
      () => admin.callWithPassword('unlockSession', { requestId: 'unlock' }),
    ],
  ])('is renewed by a password %s', async (_description, usePassword) => {
    await team.collections.deviceKeys
      .doc(admin.keyId)
      .update({ expiresAt: context.now() + DAY_MS });

    await usePassword();

    context.advanceClock(29 * DAY_MS);
    expect(await getOutcome(signInWithKey(admin))).toBe('ok');
  });
});

// Against the emulator the Admin SDK always checks revocation, so only the argument shows it.
test('ID tokens are verified with checkRevoked', async () => {
  const verifyIdToken = jest.fn();

  await decodeIdToken({ auth: { verifyIdToken } }, 'token');

  expect(verifyIdToken).toHaveBeenCalledWith('token', true);
});
