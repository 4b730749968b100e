import fc from 'fast-check';
import { httpTransport } from '../../../dev/actors/transports';
import { INPUT_SCHEMAS } from '../../../domain';
import {
  HUGE_TEXTS,
  PROPERTY_SEED,
  unusualText,
} from '../../support/arbitraries';
import { expectRefusal, getOutcome } from '../../support/outcomes';
import { createDraft } from '../../support/payments';
import { createTeam } from '../../support/team';
import { buildWellFormedInputs } from './wellFormedInputs';

const MAX_REFUSAL_CPU_MS = 1000;
const HUGE_VALUES = [
  ...Object.values(HUGE_TEXTS),
  Array(2_000_000).fill(0),
  1e308,
];
// These reach their own logic only with a valid signature.
const SIGNED_OPERATIONS = [
  'approveUserRequest',
  'addUser',
  'reissueActivationCode',
  'setUserRoles',
  'reinstateUser',
];

let team;
let draft;

beforeAll(async () => {
  team = await createTeam({
    initiator: ['initiator', 'authorizer', 'administrator'],
  });
  draft = await createDraft(team);
});

function isObject(value) {
  return typeof value === 'object' && value !== null;
}

/** Returns one copy of `node` for each of its nodes, with that node replaced. */
function listVariants(node, replaceNode) {
  const childVariants = Object.entries(isObject(node) ? node : {}).flatMap(
    ([key, child]) =>
      listVariants(child, replaceNode).map((variant) =>
        Array.isArray(node)
          ? node.with(Number(key), variant)
          : { ...node, [key]: variant }
      )
  );
  const replacement = replaceNode(node);
  return replacement === undefined
    ? childVariants
    : [replacement, ...childVariants];
}

describe.each(Object.keys(INPUT_SCHEMAS))('%s', (name) => {
  const buildInput = () => buildWellFormedInputs(team, draft)[name];
  const sendOverHttp = (input) =>
    httpTransport(name, input, team.initiator.session);

  test('has a well-formed input to start from', () => {
    expect(INPUT_SCHEMAS[name].safeParse(buildInput()).error).toBeUndefined();
  });

  test.each([
    [
      'a wrong type',
      (node) => (typeof node === 'string' ? { length: 1 } : 'text'),
    ],
    [
      'an extra field',
      (node) => (isObject(node) ? { ...node, status: 'active' } : undefined),
    ],
  ])('refuses %s at any depth', async (_description, replaceNode) => {
    for (const input of listVariants(buildInput(), replaceNode)) {
      await expectRefusal(sendOverHttp(input), 'invalid_input');
    }
  });

  test('refuses null', async () => {
    await expectRefusal(sendOverHttp(null), 'invalid_input');
  });

  test('refuses a huge value in any field without heavy work', async () => {
    const inputs = HUGE_VALUES.flatMap((value) =>
      listVariants(buildInput(), () => value)
    );
    for (const input of inputs) {
      const initialUsage = process.cpuUsage();
      await expectRefusal(
        team.initiator.callOperation(name, input),
        'invalid_input'
      );
      expect(process.cpuUsage(initialUsage).user / 1000).toBeLessThan(
        MAX_REFUSAL_CPU_MS
      );
    }
  });

  test('answers any value in any field with a result or a typed refusal', async () => {
    const anyValue = fc.oneof(
      unusualText,
      unusualText,
      fc.jsonValue({ maxDepth: 2 })
    );
    const property = fc.asyncProperty(
      anyValue,
      fc.nat(),
      async (value, index) => {
        const [, ...inputs] = listVariants(buildInput(), () => value);
        const input = inputs[index % inputs.length] ?? { value };
        const proof = SIGNED_OPERATIONS.includes(name)
          ? team.initiator.signIntent(name, input)
          : input.proof;

        await expect(
          getOutcome(sendOverHttp({ ...input, proof }))
        ).resolves.toEqual(expect.any(String));
      }
    );

    await fc.assert(property, {
      seed: PROPERTY_SEED,
      numRuns: 5 * listVariants(buildInput(), () => null).length,
    });
  });
});

test('a huge request over HTTP gets a short typed refusal', async () => {
  const input = {
    ...buildWellFormedInputs(team, draft).requestAccess,
    [HUGE_TEXTS.letters]: HUGE_TEXTS.digits,
  };

  const error = await httpTransport('requestAccess', input).catch(
    (refusal) => refusal
  );

  expect(error.code).toBe('invalid_input');
  expect(error.message.length).toBeLessThan(500);
});

test('any accepted name and reference is stored as it was returned', async () => {
  const property = fc.asyncProperty(unusualText, async (text) => {
    const submission = team.initiator.submitPayment(
      team.buildFields({ beneficiaryName: text, reference: text })
    );
    fc.pre((await getOutcome(submission)) === 'ok');

    const payment = await submission;
    expect(await team.readPayment(payment.id)).toEqual(payment);
  });

  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 20 });
});

test('padding that would overflow the stored evidence is refused', async () => {
  const input = {
    userId: 'padded',
    displayName: `Name${' '.repeat(1_100_000)}`,
    roles: ['viewer'],
  };

  await expectRefusal(
    team.admin.sendWithProof('addUser', input),
    'invalid_input'
  );
});
