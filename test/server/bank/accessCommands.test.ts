import { Actor } from '../../../dev/actors/Actor';
import { createIsolatedContext } from '../../support/isolatedContext';
import { createTeam } from '../../support/team';
import { runOps } from '../../support/commandLine';

let team;

beforeEach(async () => {
  team = await createTeam(
    {},
    { context: createIsolatedContext(), hasAccount: false }
  );
});

/** `command` is split at spaces; `values` are passed as they are. */
function runCommand(command, ...values) {
  return runOps(team.context, [...command.split(' '), ...values]);
}

async function activateAndSignIn(userId, { stdout }) {
  const [, code] = stdout.match(/Activation code: (\S+)/);
  const { orgId } = team;
  const password = 'a-new-password';
  const actor = new Actor({ orgId, userId, password }, team.admin.transport);
  await actor.callOperation('activateAccount', {
    orgId,
    userId,
    code,
    credential: { kind: 'password', password },
  });
  await actor.signIn();
  return (await team.collections.users.doc(actor.uid).get()).data();
}

function getSignInOptions() {
  return team.admin.callOperation('getSignInOptions', { orgId: team.orgId });
}

test('org create stores the organization in canonical form', async () => {
  await runCommand(
    'org create Nordlicht --market se --currency sek --time-zone europe/stockholm --name',
    'Nordljus Åkeri AB'
  );
  expect(
    (await team.collections.organizations.doc('nordlicht').get()).data()
  ).toMatchObject({
    name: 'Nordljus Åkeri AB',
    market: 'SE',
    reportingCurrency: 'SEK',
    timeZone: 'Europe/Stockholm',
  });
});

test('a refused command prints its target and then the cause', async () => {
  const { stderr, exitCode } = await runCommand(
    'admin create unknown ada --name Ada'
  );
  expect(exitCode).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([
    expect.stringContaining(
      `Target: emulators of project ${team.context.db.projectId}`
    ),
    'error: No organization has orgId=unknown',
  ]);
});

test('admin create prints a code that activates an administrator', async () => {
  const output = await runCommand(
    `admin create ${team.orgId} Ada --name`,
    'Ada Okafor'
  );
  expect(await activateAndSignIn('ada', output)).toMatchObject({
    displayName: 'Ada Okafor',
    roles: ['administrator'],
  });
});

test('user reset-password prints a code that sets a new password', async () => {
  const output = await runCommand(`user reset-password ${team.orgId} admin`);
  expect(await activateAndSignIn('admin', output)).toMatchObject({
    id: team.admin.uid,
  });
});

test('user free-id lets another person take a requested user ID', async () => {
  await team.admin.transport('requestAccess', {
    ...team.buildLogin('ada'),
    displayName: 'Not Ada',
    roles: ['viewer'],
  });
  await runCommand(`user free-id ${team.orgId} ada`);
  expect(
    await runCommand(`admin create ${team.orgId} ada --name Ada`)
  ).toMatchObject({ exitCode: 0 });
});

test('market biometrics changes the sign-in options', async () => {
  await runCommand('market biometrics de off');
  expect(await getSignInOptions()).toMatchObject({ biometricsAllowed: false });
});

test('sso set and sso remove change the sign-in options', async () => {
  const issuer = 'https://login.example.com';
  await runCommand(
    `sso set ${team.orgId} --provider-id oidc.acme --client-id app --issuer ${issuer} --authorization-endpoint ${issuer}/auth --token-endpoint ${issuer}/token`
  );
  expect((await getSignInOptions()).sso).toEqual({
    providerId: 'oidc.acme',
    clientId: 'app',
    issuer,
    authorizationEndpoint: `${issuer}/auth`,
    tokenEndpoint: `${issuer}/token`,
  });
  await runCommand(`sso remove ${team.orgId}`);
  expect((await getSignInOptions()).sso).toBeNull();
});
