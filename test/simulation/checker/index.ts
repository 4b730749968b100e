// The checker restates the product's rules on its own: it imports nothing from outside this directory.
import { checkInstructions } from './instructions';
import { checkNotifications } from './notifications';
import { checkPayments } from './payments';
import { readHistory } from './history';
import { checkRequests } from './requests';
import { checkTrail } from './trail';

const CHECKS = [
  checkPayments,
  checkInstructions,
  checkTrail,
  checkRequests,
  checkNotifications,
];

/** Compares the database with the journal of what was sent and answered. */
export async function findViolations(db, journal) {
  const history = await readHistory(db, journal);
  const violations = [];
  function check(condition, rule, subjectId) {
    if (!condition) {
      violations.push(`${rule} (${subjectId})`);
    }
  }
  CHECKS.forEach((runCheck) => runCheck(history, check));
  return violations;
}
