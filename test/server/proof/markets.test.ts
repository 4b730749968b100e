import { httpTransport } from '../../../dev/actors/transports';
import { setMarketBiometrics } from '../../../functions/src/access/operatorOperations';
import { expectRefusal, getOutcome } from '../../support/outcomes';
import {
  createChallengeProof,
  openSession,
  signInOnNewDevice,
} from '../../support/sessions';
import { createTeam } from '../../support/team';

// Market flags are global, so no other test file uses these codes.
const SWITCHED_MARKET = 'LI';
const UNLISTED_MARKET = 'AQ';

function createTeamInMarket(market) {
  return createTeam(
    {},
    { market, transport: httpTransport, hasAccount: false }
  );
}

describe('a market switched off after enrollment', () => {
  let admin;
  let challengeProof;

  beforeAll(async () => {
    const team = await createTeamInMarket(SWITCHED_MARKET);
    admin = team.admin;
    await setMarketBiometrics(team.context, SWITCHED_MARKET, true);
    await admin.enrollDevice();
    challengeProof = await createChallengeProof(admin);
    await setMarketBiometrics(team.context, SWITCHED_MARKET, false);
  });

  test.each([
    ['a new challenge', () => createChallengeProof(admin)],
    [
      'sign-in with an earlier challenge',
      () => openSession(admin, challengeProof),
    ],
    ['step-up', () => admin.sendWithProof('unlockSession', {})],
    ['enrollment', async () => (await signInOnNewDevice(admin)).enrollDevice()],
  ])('refuses %s', async (_description, sendRequest) => {
    await expectRefusal(sendRequest(), 'biometrics_not_allowed');
  });

  test('still accepts the password for step-up', async () => {
    expect(
      await getOutcome(
        admin.callWithPassword('unlockSession', { requestId: 'unlock' })
      )
    ).toBe('ok');
  });

  test('is reported before sign-in', async () => {
    expect(
      await httpTransport('getSignInOptions', {
        orgId: admin.login.orgId,
        keyId: admin.keyId,
      })
    ).toEqual({
      biometricsAllowed: false,
      isKeyValid: true,
      sso: null,
    });
  });
});

test('an unknown organization looks like one in an unlisted market', async () => {
  const team = await createTeamInMarket(UNLISTED_MARKET);

  for (const orgId of [team.orgId, 'unknown-organization']) {
    expect(await httpTransport('getSignInOptions', { orgId })).toEqual({
      biometricsAllowed: false,
      isKeyValid: false,
      sso: null,
    });
  }
});
