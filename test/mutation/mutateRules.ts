// Usage: npm run mutate:rules -- [name filter...]
import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { exitWithError } from '../../dev/emulators/runWithEmulators';
import { ACCESS_CASES, getCollectionName } from '../rules/accessTable';
import { OWNER_WRITE_CASES } from '../rules/ownerWrites';
import { RULES_PATH, RulesHarness } from '../rules/RulesHarness';
import { filterMutants, reportMutants } from './report';
import { listRuleMutants } from './ruleMutants';

const CONCURRENCY = 3;
const CASES = [...OWNER_WRITE_CASES, ...ACCESS_CASES];

/** Cases on the mutated collection run first, because they are the likeliest to fail. */
function sortCases(collection) {
  const isRelevant = (testCase) => getCollectionName(testCase) === collection;
  return [
    ...CASES.filter(isRelevant),
    ...CASES.filter((testCase) => !isRelevant(testCase)),
  ];
}

async function findFailingCase({ rules, collection }) {
  const harness = new RulesHarness();
  try {
    await harness.loadRules(rules);
    for (const testCase of sortCases(collection)) {
      const allowedUids = await harness.listAllowedUids(testCase);
      if (!isDeepStrictEqual(allowedUids, testCase.expectedUids)) {
        return testCase.title;
      }
    }
    return null;
  } finally {
    await harness.close();
  }
}

async function main() {
  const rules = readFileSync(RULES_PATH, 'utf8');
  const mutants = filterMutants(listRuleMutants(rules), process.argv.slice(2));
  const baselineFailure = await findFailingCase({ rules });
  if (baselineFailure) {
    throw new Error(`The unchanged rules fail: ${baselineFailure}`);
  }
  return reportMutants(mutants, findFailingCase, CONCURRENCY);
}

main().then(process.exit, exitWithError);
