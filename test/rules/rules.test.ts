import { readFileSync } from 'node:fs';
import { ACCESS_CASES } from './accessTable';
import { OWNER_WRITE_CASES } from './ownerWrites';
import { RULES_PATH, RulesHarness } from './RulesHarness';

const harness = new RulesHarness();

beforeAll(() => harness.loadRules(readFileSync(RULES_PATH, 'utf8')));
afterAll(() => harness.close());

describe.each([
  ['who is allowed', ACCESS_CASES],
  ["the owner's", OWNER_WRITE_CASES],
])('%s', (_group, cases) => {
  test.each(cases.map((testCase) => [testCase.title, testCase]))(
    '%s',
    async (_title, testCase) => {
      expect(await harness.listAllowedUids(testCase)).toEqual(
        testCase.expectedUids
      );
    }
  );
});
