import { randomUUID } from 'node:crypto';
import { Actor, waitForNextSecond } from '../../../dev/actors/Actor';
import { requestIdToken } from '../../../dev/actors/authApi';
import { httpTransport } from '../../../dev/actors/transports';
import { getAccountEmail } from '../../../domain';
import { setSingleSignOn } from '../../../functions/src/access/operatorOperations';
import {
  approveRequest,
  readUserRequest,
  signInAs,
} from '../../support/accessRequests';
import { inviteUser } from '../../support/administration';
import { getClientReadStatus } from '../../support/documents';
import { expectRefusal, getOutcome } from '../../support/outcomes';
import { openSession } from '../../support/sessions';
import {
  createSsoProof,
  enableSso,
  getProviderId,
  SsoActor,
} from '../../support/sso';
import { createTeam, PASSWORD } from '../../support/team';

let team;
let otherTeam;

async function createSsoTeam() {
  const ssoTeam = await createTeam(
    {},
    { transport: httpTransport, hasAccount: false }
  );
  await enableSso(ssoTeam);
  return ssoTeam;
}

beforeAll(async () => {
  team = await createSsoTeam();
  otherTeam = await createSsoTeam();
});

async function signInWithoutRecord(userId) {
  const actor = new SsoActor(team, userId);
  await actor.signIn();
  return actor;
}

function requestViewerRole(actor) {
  return actor.sendRequest('requestRoles', {
    roles: ['viewer'],
    profile: { userId: actor.login.userId, displayName: 'Single sign-on user' },
  });
}

async function grantViewerRole(actor) {
  const { code } = await requestViewerRole(actor);
  await approveRequest(team.admin, await readUserRequest(team, code));
  return actor;
}

function linkPassword({ login, session }) {
  return requestIdToken('update', {
    idToken: session.idToken,
    email: getAccountEmail(login.orgId, login.userId),
    password: PASSWORD,
  });
}

async function activateWithSso(userId, actor) {
  const { uid, activationCode } = await inviteUser(team.admin, userId);
  const { idToken } = await actor.createPasswordProof();
  await httpTransport('activateAccount', {
    orgId: team.orgId,
    userId,
    code: activationCode,
    credential: { kind: 'sso', idToken },
  });
  return uid;
}

describe('a new identity', () => {
  test('steps up through the provider once its request is approved', async () => {
    const actor = await grantViewerRole(await signInWithoutRecord('approved'));

    expect(await getOutcome(actor.sendWithProof('unlockSession', {}))).toBe(
      'ok'
    );
  });

  test('cannot request a user ID that is taken', async () => {
    await expectRefusal(
      requestViewerRole(await signInWithoutRecord('admin')),
      'user_id_taken'
    );
  });

  test('becomes the invited user by activating', async () => {
    const actor = new SsoActor(team, 'invited');
    const uid = await activateWithSso('invited', actor);

    await actor.signIn();

    expect(actor.uid).toBe(uid);
  });

  test('gains nothing in a session that it opened for another organization', async () => {
    const actor = await signInWithoutRecord('two-sessions');
    await linkPassword(actor);
    const foreignActor = new Actor(actor.login, httpTransport);
    await foreignActor.adoptSession(
      await foreignActor.callWithPassword('openSession', {
        orgId: otherTeam.orgId,
        device: foreignActor.device,
      })
    );

    await grantViewerRole(actor);

    await expectRefusal(
      foreignActor.callOperation('listDevices', {}),
      'session_ended'
    );
    expect(
      await getClientReadStatus(
        foreignActor,
        `organizations/${otherTeam.orgId}`
      )
    ).toBe(403);
  });
});

describe("another organization's provider", () => {
  test('opens no session', async () => {
    const proof = await createSsoProof(getProviderId(otherTeam), {
      sub: randomUUID(),
    });

    await expectRefusal(openSession(team.admin, proof), 'proof_invalid');
  });

  test('activates no user', async () => {
    await expectRefusal(
      activateWithSso('foreign', new SsoActor(otherTeam, 'foreign')),
      'proof_invalid'
    );
  });
});

describe('a credential that the server did not register is refused:', () => {
  test("an identity linked with only a session's token", async () => {
    const victim = await team.addMember('linked', ['authorizer']);
    await waitForNextSecond();
    const proof = await createSsoProof(
      getProviderId(team),
      { sub: randomUUID() },
      victim.session.idToken
    );

    await expectRefusal(
      victim.sendRequest('unlockSession', { proof }),
      'proof_invalid'
    );
  });

  test("another subject of the user's own provider", async () => {
    const victim = await grantViewerRole(await signInWithoutRecord('relinked'));
    const { idToken } = victim.session;
    await requestIdToken('update', {
      idToken,
      deleteProvider: [victim.providerId],
    });
    await waitForNextSecond();
    const proof = await createSsoProof(
      victim.providerId,
      { sub: randomUUID() },
      idToken
    );

    await expectRefusal(
      victim.sendRequest('unlockSession', { proof }),
      'proof_invalid'
    );
  });

  test('a password added to a single sign-on account', async () => {
    await linkPassword(
      await grantViewerRole(await signInWithoutRecord('passwordless'))
    );

    await expectRefusal(signInAs(team, 'passwordless'), 'proof_invalid');
  });

  test("an identity whose verified email takes over a user's Auth account", async () => {
    const victim = await team.addMember('taken-over', ['authorizer']);
    await waitForNextSecond();
    const proof = await createSsoProof(getProviderId(team), {
      sub: randomUUID(),
      email: getAccountEmail(team.orgId, 'taken-over'),
      email_verified: true,
    });

    await expectRefusal(openSession(victim, proof), 'proof_invalid');
  });
});

test("one user's identity cannot activate a second user", async () => {
  const actor = await grantViewerRole(await signInWithoutRecord('first-user'));
  await waitForNextSecond();

  await expectRefusal(activateWithSso('second-user', actor), 'proof_invalid');
});

test('the provider opens no session once single sign-on is switched off', async () => {
  const formerTeam = await createSsoTeam();
  await setSingleSignOn(formerTeam.context, formerTeam.orgId, null);

  await expectRefusal(
    new SsoActor(formerTeam, 'late').signIn(),
    'proof_invalid'
  );
});

test("getSignInOptions names the organization's provider", async () => {
  const { sso } = await httpTransport('getSignInOptions', {
    orgId: team.orgId,
  });

  expect(sso.providerId).toBe(getProviderId(team));
});
