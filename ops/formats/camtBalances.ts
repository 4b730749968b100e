import { sortBy } from 'es-toolkit';
import type { Decimal } from '../../domain';
import { findText, type XmlElement } from '../../functions/src/bank/xml';
import {
  findAmountCurrency,
  readSignedAmount,
  requireTime,
} from './camtValues';

interface BalanceType {
  kind: 'ledger' | 'available';
  isClosing: boolean;
}

export interface Balance extends BalanceType {
  amount: Decimal;
  time: string;
}

// The other types (opening, forward, expected) are not the account's current position.
const BALANCE_TYPES = new Map<string, BalanceType>([
  ['CLBD', { kind: 'ledger', isClosing: true }],
  ['ITBD', { kind: 'ledger', isClosing: false }],
  ['CLAV', { kind: 'available', isClosing: true }],
  ['ITAV', { kind: 'available', isClosing: false }],
]);

/** Returns null for a balance of another type or currency. */
export function readBalance(
  element: XmlElement,
  currency: string
): Balance | null {
  const code = findText(element, 'Tp/CdOrPrtry/Cd', 'Tp/Cd') ?? '';
  const type = BALANCE_TYPES.get(code.toUpperCase());
  if (!type || (findAmountCurrency(element) ?? currency) !== currency) {
    return null;
  }
  return {
    ...type,
    amount: readSignedAmount(element, currency),
    time: requireTime(element, 'Dt/DtTm', 'Dt/Dt'),
  };
}

/**
 * A statement ends on its closing balance. An intraday report can repeat the
 * previous day's, so there the later date takes precedence.
 */
export function selectBalance(
  balances: Balance[],
  kind: Balance['kind'],
  isIntraday: boolean
): Balance | undefined {
  return sortBy(
    balances.filter((balance) => balance.kind === kind),
    [
      ({ time }) => (isIntraday ? time.split('T')[0] : ''),
      ({ isClosing }) => Number(isClosing),
      ({ time }) => Date.parse(time),
    ]
  ).at(-1);
}
