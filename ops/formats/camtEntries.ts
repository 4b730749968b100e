import { compact, uniq } from 'es-toolkit';
import { AppError } from '../../domain';
import type { StatementMovement } from '../../functions/src/bank/statement';
import {
  findElements,
  findText,
  findTexts,
  requireText,
  type XmlElement,
} from '../../functions/src/bank/xml';
import { findTime, isDebit, readSignedAmount } from './camtValues';

const UNBOOKED_STATUSES = ['PDNG', 'INFO', 'FUTR'];
const PLACEHOLDER_REFERENCE = /^(NONREF|NOTPROVIDED)$/i;
const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}\p{Bidi_Control}]+/gu;
const MAX_DESCRIPTION_LENGTH = 300;

function isBooked(entry: XmlElement): boolean {
  // The code is nested from version 7 on.
  const status = requireText(entry, 'Sts', 'Sts/Cd', 'Sts/Prtry').toUpperCase();
  if (status !== 'BOOK' && !UNBOOKED_STATUSES.includes(status)) {
    throw new AppError(
      'invalid_input',
      `Sts "${status}" is not one of BOOK, ${UNBOOKED_STATUSES.join(', ')}`
    );
  }
  return status === 'BOOK';
}

function findCounterparty(
  entry: XmlElement,
  transaction: XmlElement
): string | undefined {
  // A return or a reversal keeps the parties of the original payment.
  const isReturn =
    ['true', '1'].includes(findText(entry, 'RvslInd') ?? '') ||
    findElements(transaction, 'RtrInf').length > 0;
  const role = isDebit(entry) === isReturn ? 'Dbtr' : 'Cdtr';
  return findText(
    transaction,
    `RltdPties/${role}/Nm`,
    `RltdPties/${role}/Pty/Nm`
  );
}

function describeTransaction(
  entry: XmlElement,
  transaction: XmlElement
): string {
  const remittance =
    findTexts(transaction, 'RmtInf/Ustrd').join(' ') ||
    findText(transaction, 'RmtInf/Strd/CdtrRefInf/Ref', 'AddtlTxInf');
  return compact([findCounterparty(entry, transaction), remittance]).join(
    ' · '
  );
}

function describeEntry(entry: XmlElement, transactions: XmlElement[]): string {
  const details = uniq(
    compact(
      transactions.map((transaction) => describeTransaction(entry, transaction))
    )
  );
  const text =
    details.join('; ') ||
    findText(
      entry,
      'AddtlNtryInf',
      'NtryDtls/Btch/PmtInfId',
      'BkTxCd/Prtry/Cd',
      'AcctSvcrRef',
      'NtryRef'
    ) ||
    '';
  const characters = [
    ...text.replace(WHITESPACE_AND_CONTROLS, ' ').trim().normalize('NFC'),
  ];
  return characters.length > MAX_DESCRIPTION_LENGTH
    ? `${characters.slice(0, MAX_DESCRIPTION_LENGTH - 1).join('')}…`
    : characters.join('');
}

/** Returns null for an entry that is not booked. A batch entry is one movement. */
export function readEntry(
  entry: XmlElement,
  currency: string,
  defaultTime: string
): StatementMovement | null {
  if (!isBooked(entry)) {
    return null;
  }
  // Version 1 has no `NtryDtls` level.
  const transactions = [
    ...findElements(entry, 'NtryDtls/TxDtls'),
    ...findElements(entry, 'TxDtls'),
  ];
  return {
    time:
      findTime(entry, 'BookgDt/DtTm', 'BookgDt/Dt', 'ValDt/DtTm', 'ValDt/Dt') ??
      defaultTime,
    amount: readSignedAmount(entry, currency),
    description: describeEntry(entry, transactions),
    bankReference: findTexts(entry, 'AcctSvcrRef').find(
      (text) => !PLACEHOLDER_REFERENCE.test(text)
    ),
    endToEndIds: transactions.flatMap((transaction) =>
      findTexts(transaction, 'Refs/EndToEndId')
    ),
  };
}
