import { requestIdToken } from '../../../dev/actors/authApi';
import { getAccountEmail, HOUR_MS, MINUTE_MS } from '../../../domain';
import { OPERATIONS } from '../../../functions/src/operations';
import {
  approveRequest,
  createUserRequest,
  readUserRequest,
  rejectRequest,
  requestAccess,
  signInAs,
} from '../../support/accessRequests';
import { readDocuments } from '../../support/documents';
import { createIsolatedContext } from '../../support/isolatedContext';
import {
  expectRefusal,
  getOutcome,
  getSortedOutcomes,
} from '../../support/outcomes';
import { createTeam } from '../../support/team';

const OTHER_PASSWORD = 'another-long-password';

let context;
let team;

beforeEach(async () => {
  context = createIsolatedContext();
  team = await createTeam({}, { context, hasAccount: false });
});
afterEach(() => jest.restoreAllMocks());

describe('requestAccess', () => {
  test('creates a user without roles, who shares a code with the pending request', async () => {
    const request = await createUserRequest(team, ' New.User ', {
      roles: ['releaser', 'initiator'],
    });

    expect(request).toMatchObject({
      status: 'pending',
      userId: 'new.user',
      requestedRoles: ['initiator', 'releaser'],
    });
    expect(await team.readUser(request.userRef)).toMatchObject({
      status: 'requested',
      roles: [],
      requestCode: request.code,
    });
  });

  test.each(['admin', 'ADMIN', 'waiting'])(
    'for the existing user ID %s changes nothing',
    async (userId) => {
      await requestAccess(team, 'waiting');
      const { users, userRequests } = team.collections;
      const readState = () =>
        Promise.all([
          readDocuments(users),
          readDocuments(userRequests),
          context.auth.getUserByEmail(getAccountEmail(team.orgId, userId)),
        ]);
      const initialState = await readState();
      context.advanceClock(HOUR_MS);

      await expectRefusal(
        requestAccess(team, userId, { password: OTHER_PASSWORD }),
        'access_request_refused'
      );

      expect(await readState()).toEqual(initialState);
      await expect(
        signInAs(team, userId, { password: OTHER_PASSWORD })
      ).rejects.toThrow('INVALID_PASSWORD');
    }
  );

  test('sent twice at once creates one user', async () => {
    const outcomes = await getSortedOutcomes([
      requestAccess(team, 'twin'),
      requestAccess(team, 'twin'),
    ]);

    expect(outcomes).toEqual(['access_request_refused', 'ok']);
    expect(await readDocuments(team.collections.userRequests)).toHaveLength(1);
  });

  test('succeeds although someone signed up with the address through the Auth API', async () => {
    await requestIdToken('signUp', {
      email: getAccountEmail(team.orgId, 'claimed'),
      password: OTHER_PASSWORD,
    });

    const request = await createUserRequest(team, 'claimed');

    expect((await signInAs(team, 'claimed')).uid).toBe(request.userRef);
  });

  test('frees the user ID two minutes after Auth failed', async () => {
    jest
      .spyOn(context.auth, 'createUser')
      .mockRejectedValueOnce(new Error('Auth is unavailable'));
    await expect(requestAccess(team, 'retried')).rejects.toThrow(
      'Auth is unavailable'
    );
    context.advanceClock(2 * MINUTE_MS);

    expect(await getOutcome(requestAccess(team, 'retried'))).toBe('ok');
  });
});

describe('rate limits', () => {
  function requestFromAddress(ipAddress, userId) {
    return OPERATIONS.requestAccess(
      context,
      { uid: null, sessionId: null, orgId: null, ipAddress },
      { ...team.buildLogin(userId), displayName: 'Someone', roles: ['viewer'] }
    );
  }

  async function sendRefusedRequests(requestCount, getAddress) {
    for (let index = 0; index < requestCount; index += 1) {
      await expectRefusal(
        requestFromAddress(getAddress(index), 'admin'),
        'access_request_refused'
      );
    }
  }

  test('one address gets 10 requests, refused ones included', async () => {
    await sendRefusedRequests(10, () => 'address-a');

    await expectRefusal(
      requestFromAddress('address-a', 'newcomer'),
      'rate_limited'
    );
    expect(await getOutcome(requestFromAddress('address-b', 'newcomer'))).toBe(
      'ok'
    );
  });

  test('a limit ends after an hour', async () => {
    await sendRefusedRequests(10, () => 'address-a');
    context.advanceClock(HOUR_MS);

    expect(await getOutcome(requestFromAddress('address-a', 'newcomer'))).toBe(
      'ok'
    );
  });

  test('one organization gets 50 requests from all addresses', async () => {
    await sendRefusedRequests(50, (index) => `address-${index}`);

    await expectRefusal(
      requestFromAddress('address-new', 'newcomer'),
      'rate_limited'
    );
  });

  test('a rejected user asks again 3 times', async () => {
    await rejectRequest(
      team.admin,
      await createUserRequest(team, 'persistent')
    );
    const requester = await signInAs(team, 'persistent');
    const requestRoles = () =>
      requester.sendRequest('requestRoles', { roles: ['viewer'] });
    for (let index = 0; index < 3; index += 1) {
      const { code } = await requestRoles();
      await rejectRequest(team.admin, await readUserRequest(team, code));
    }

    await expectRefusal(requestRoles(), 'rate_limited');
  });
});

describe('a decision', () => {
  let request;

  beforeEach(async () => {
    request = await createUserRequest(team, 'newcomer', {
      roles: ['initiator', 'viewer'],
    });
  });

  test('to approve some of the roles sets status, roles and claims', async () => {
    await approveRequest(team.admin, request, ['viewer']);

    expect(await readUserRequest(team, request.code)).toMatchObject({
      status: 'approved',
      decidedBy: team.admin.uid,
    });
    expect(await team.readUser(request.userRef)).toMatchObject({
      status: 'active',
      roles: ['viewer'],
    });
    expect((await context.auth.getUser(request.userRef)).customClaims).toEqual({
      orgId: team.orgId,
      roles: ['viewer'],
    });
  });

  test('cannot grant a role that was not requested', async () => {
    await expectRefusal(
      approveRequest(team.admin, request, ['releaser']),
      'invalid_input'
    );

    expect(await readUserRequest(team, request.code)).toEqual(request);
  });

  test("to reject puts the reason in the requester's record", async () => {
    await rejectRequest(team.admin, request, 'Not in finance');

    expect(await team.readUser(request.userRef)).toMatchObject({
      status: 'rejected',
      roles: [],
      rejectionReason: 'Not in finance',
    });
  });

  test('to reject needs a reason', async () => {
    await expectRefusal(
      rejectRequest(team.admin, request, '  '),
      'invalid_input'
    );
  });

  test('by two administrators at once has one outcome', async () => {
    const admin2 = await team.addMember('admin2', ['administrator']);

    const outcomes = await getSortedOutcomes([
      approveRequest(team.admin, request),
      rejectRequest(admin2, request),
    ]);

    const { status } = await readUserRequest(team, request.code);
    expect(outcomes).toEqual(['already_decided', 'ok']);
    expect((await team.readUser(request.userRef)).status).toBe(
      status === 'approved' ? 'active' : 'rejected'
    );
  });
});
