import Big from 'big.js';
import type { Timestamp } from '../dates';
import { DAY_MS } from '../limits';
import {
  listAmounts,
  type AmountsByCurrency,
  type Decimal,
  type Money,
} from '../money/amounts';
import { convertAmount, type Rates } from '../money/rates';
import type { Account } from '../records/account';
import type { Roster } from '../records/organization';
import type { Payment, Risk, RiskSignal } from '../records/payment';
import {
  DUAL_AUTHORIZATION_THRESHOLD,
  isAwaitingDecision,
} from './stateMachine';

export const DUPLICATE_WINDOW_MS = 14 * DAY_MS;
export const SPLIT_WINDOW_MS = DAY_MS;

const FLAG_SCORE = 70;
const MAX_SCORE = 100;
const NEAR_THRESHOLD_AMOUNT = DUAL_AUTHORIZATION_THRESHOLD * 0.95;
const UNUSUAL_AMOUNT_FACTOR = 3;

const SIGNAL_WEIGHTS: Record<RiskSignal['kind'], number> = {
  changed_account: FLAG_SCORE,
  duplicate: FLAG_SCORE,
  suspended_signer: FLAG_SCORE,
  // Together, these two reach FLAG_SCORE.
  split_payment: 45,
  first_payment: 25,
  unusual_amount: 20,
  over_balance: 20,
  over_threshold: 15,
  near_threshold: 15,
};

export interface Submission {
  reportingAmount: Decimal | null;
  at: Timestamp;
}

/** The organization's history with one payee. Rejected payments are not in it. */
export interface PayeeHistory {
  /** Null when no payment to this name was released. */
  name: { paidCount: number; lastAccount: string } | null;
  /** The largest released payment to this account. Empty when it was never paid. */
  largestPaid: AmountsByCurrency;
  submissions: Submission[];
  /** Times of payments with the same account, amount, currency and reference. */
  duplicateTimes: Timestamp[];
}

export interface RiskInput {
  payment: Money & Pick<Payment, 'reportingAmount'>;
  debitAccount: Account;
  history: PayeeHistory;
  rates: Rates;
  now: Timestamp;
}

export function exceedsAvailableBalance(
  payment: Money,
  account: Account,
  rates: Rates
): boolean {
  const debit = convertAmount(payment, account.currency, rates);
  return (
    debit !== null &&
    account.availableBalance !== null &&
    Big(debit).gt(account.availableBalance)
  );
}

function isUnderThreshold(amount: Decimal | null): amount is Decimal {
  return amount !== null && Big(amount).lt(DUAL_AUTHORIZATION_THRESHOLD);
}

/** Counts only amounts under the threshold: larger ones already take two authorizers. */
function isSplitPayment({ payment, history, now }: RiskInput): boolean {
  if (!isUnderThreshold(payment.reportingAmount)) {
    return false;
  }
  return history.submissions
    .filter(({ at }) => now - at <= SPLIT_WINDOW_MS)
    .map(({ reportingAmount }) => reportingAmount)
    .filter(isUnderThreshold)
    .reduce((total, amount) => total.plus(amount), Big(payment.reportingAmount))
    .gte(DUAL_AUTHORIZATION_THRESHOLD);
}

function isUnusualAmount({ payment, history, rates }: RiskInput): boolean {
  const earlierAmounts = listAmounts(history.largestPaid).flatMap(
    (money) => convertAmount(money, payment.currency, rates) ?? []
  );
  return (
    earlierAmounts.length > 0 &&
    earlierAmounts.every((amount) =>
      Big(amount).times(UNUSUAL_AMOUNT_FACTOR).lte(payment.amount)
    )
  );
}

function detectSignals(input: RiskInput): RiskSignal[] {
  const { payment, debitAccount, history, rates, now } = input;
  const { reportingAmount } = payment;
  const isFirstPayment = Object.keys(history.largestPaid).length === 0;
  const signals: RiskSignal[] = [];

  if (isFirstPayment && history.name) {
    signals.push({
      kind: 'changed_account',
      paidCount: history.name.paidCount,
      previousAccount: history.name.lastAccount,
    });
  }
  if (history.duplicateTimes.some((at) => now - at <= DUPLICATE_WINDOW_MS)) {
    signals.push({ kind: 'duplicate' });
  }
  if (isSplitPayment(input)) {
    signals.push({ kind: 'split_payment' });
  }
  if (isFirstPayment) {
    signals.push({ kind: 'first_payment' });
  }
  if (
    reportingAmount !== null &&
    Big(reportingAmount).gte(NEAR_THRESHOLD_AMOUNT)
  ) {
    signals.push({
      kind: isUnderThreshold(reportingAmount)
        ? 'near_threshold'
        : 'over_threshold',
    });
  }
  if (isUnusualAmount(input)) {
    signals.push({ kind: 'unusual_amount' });
  }
  if (exceedsAvailableBalance(payment, debitAccount, rates)) {
    signals.push({ kind: 'over_balance' });
  }
  return signals;
}

function scoreSignals(riskSignals: RiskSignal[]): Risk {
  const weight = riskSignals.reduce(
    (total, { kind }) => total + SIGNAL_WEIGHTS[kind],
    0
  );
  const riskScore = Math.min(weight, MAX_SCORE);
  return { riskSignals, riskScore, riskFlag: riskScore >= FLAG_SCORE };
}

export const NO_RISK: Risk = scoreSignals([]);

export function assessRisk(input: RiskInput): Risk {
  return scoreSignals(detectSignals(input));
}

export function hasRiskSignal(
  { riskSignals }: Risk,
  kind: RiskSignal['kind']
): boolean {
  return riskSignals.some((signal) => signal.kind === kind);
}

/** The risk stored at submit, raised when a submitter or authorizer is now suspended. */
export function getCurrentRisk(payment: Payment, roster: Roster): Risk {
  const { riskScore, riskFlag, riskSignals } = payment;
  const hasSuspendedSigner = [payment.createdBy, ...payment.authorizedBy].some(
    (uid) => roster.suspended.includes(uid)
  );
  if (
    hasSuspendedSigner &&
    isAwaitingDecision(payment) &&
    !hasRiskSignal(payment, 'suspended_signer')
  ) {
    return scoreSignals([{ kind: 'suspended_signer' }, ...riskSignals]);
  }
  return { riskScore, riskFlag, riskSignals };
}
