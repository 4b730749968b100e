import { INPUT_SCHEMAS } from '../../../domain';
import { getOutcome } from '../../support/outcomes';
import { createTeam } from '../../support/team';
import { CALLABLE_TABLE } from './callableTable';
import { createCallers } from './callers';

let fixture = null;

/** Reuses one team until a row changes its callers. */
async function getFixture({ changesCallers }) {
  if (!fixture) {
    const team = await createTeam();
    fixture = { team, callers: await createCallers(team) };
  }
  const currentFixture = fixture;
  fixture = changesCallers ? null : fixture;
  return currentFixture;
}

test('the table has a row for every callable', () => {
  expect(new Set(CALLABLE_TABLE.map(({ name }) => name))).toEqual(
    new Set(Object.keys(INPUT_SCHEMAS))
  );
});

test.each(CALLABLE_TABLE)(
  '$name answers each kind of caller as the table says',
  async (row) => {
    const { team, callers } = await getFixture(row);
    const target = row.createTarget
      ? await row.createTarget(team, callers)
      : team;
    const callerNames = Object.keys(callers);
    const outcomes = {};
    async function recordOutcome(name) {
      outcomes[name] = await getOutcome(row.send(callers[name], target));
    }

    // Refused callers go first, while the target is still in its initial state.
    await Promise.all(
      callerNames
        .filter((name) => row.expected[name] !== 'ok')
        .map(recordOutcome)
    );
    await Promise.all(
      callerNames
        .filter((name) => row.expected[name] === 'ok')
        .map(recordOutcome)
    );

    expect(outcomes).toEqual(row.expected);
  }
);
