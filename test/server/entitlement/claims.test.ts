import { randomUUID } from 'node:crypto';
import { createUserRequest, signInAs } from '../../support/accessRequests';
import {
  reinstateUser,
  setRoles,
  suspendUser,
} from '../../support/administration';
import { createIsolatedContext } from '../../support/isolatedContext';
import { createTeam } from '../../support/team';

const context = createIsolatedContext();
let team;

beforeAll(async () => {
  team = await createTeam({}, { context, hasAccount: false });
});
afterEach(() => jest.restoreAllMocks());

async function readClaims({ uid }) {
  return (await context.auth.getUser(uid)).customClaims;
}

test('claims follow each change of entitlement', async () => {
  const member = await team.addMember('member', ['viewer']);
  const releaserClaims = { orgId: team.orgId, roles: ['releaser'] };

  await setRoles(team.admin, member, ['releaser']);
  expect(await readClaims(member)).toEqual(releaserClaims);
  await suspendUser(team.admin, member);
  expect(await readClaims(member)).toEqual({});
  await reinstateUser(team.admin, member);
  expect(await readClaims(member)).toEqual(releaserClaims);
});

describe('an approval that failed before setting claims', () => {
  let requester;
  let sendApproval;

  beforeEach(async () => {
    const request = await createUserRequest(team, randomUUID());
    requester = await signInAs(team, request.userId);
    const input = {
      requestId: randomUUID(),
      userRequestId: request.id,
      roles: ['viewer'],
    };
    sendApproval = () => team.admin.sendWithProof('approveUserRequest', input);
    jest
      .spyOn(context.auth, 'setCustomUserClaims')
      .mockRejectedValueOnce(new Error('Auth is unavailable'));
    await expect(sendApproval()).rejects.toThrow('Auth is unavailable');
  });

  test.each([
    ['a repeat of the request', () => sendApproval()],
    ['refreshClaims', () => requester.callOperation('refreshClaims', {})],
    ['the next sign-in', () => requester.signIn()],
  ])('is repaired by %s', async (_description, repairClaims) => {
    expect(await readClaims(requester)).toEqual({});

    await repairClaims();

    expect(await readClaims(requester)).toEqual({
      orgId: team.orgId,
      roles: ['viewer'],
    });
  });
});
