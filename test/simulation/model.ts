import { storeQuotes } from '../../functions/src/bank/rates';
import { createTeam } from '../support/team';

/** Units of each currency for one EUR, the organizations' reporting currency. */
export const RATES = { GBP: '0.85', JPY: '160' };

/**
 * What the simulated people know from the server's replies. It steers the choice
 * of the next request; the checker never reads it.
 */
export async function createModel(context, memberRoles) {
  for (const [currency, rate] of Object.entries(RATES)) {
    await storeQuotes(context, { [currency]: { rate, date: '2026-01-02' } });
  }
  const teams = [];
  const people = [];
  for (const roleLists of memberRoles) {
    const members = Object.fromEntries(
      roleLists.map((roles, index) => [`member${index}`, roles])
    );
    const team = await createTeam(members, { context });
    teams.push(team);
    for (const [userId, roles] of Object.entries({
      admin: ['administrator'],
      ...members,
    })) {
      const actor = team[userId];
      people.push({
        actor,
        uid: actor.uid,
        orgId: team.orgId,
        roles,
        isSuspended: false,
        isSignedIn: true,
      });
    }
  }
  return {
    teams,
    people,
    paymentsById: new Map(),
    requests: [],
    appliedRequestIds: new Set(),
  };
}

const PERSON_CHANGES = {
  setUserRoles: ({ roles }) => ({ roles }),
  suspendUser: () => ({ isSuspended: true, isSignedIn: false }),
  reinstateUser: () => ({ isSuspended: false }),
  signOutUser: () => ({ isSignedIn: false }),
};

export function applyResult(model, { operation, input, result, error }) {
  if (error || model.appliedRequestIds.has(input.requestId)) {
    return;
  }
  model.appliedRequestIds.add(input.requestId);
  if (operation in PERSON_CHANGES) {
    Object.assign(
      model.people.find(({ uid }) => uid === input.uid),
      PERSON_CHANGES[operation](input)
    );
    return;
  }
  for (const { payment } of result.results?.filter(({ ok }) => ok) ?? [
    result,
  ]) {
    model.paymentsById.set(payment.id, payment);
  }
}
