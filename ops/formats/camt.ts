import { compact } from 'es-toolkit';
import { AppError, isCurrency } from '../../domain';
import type { Statement } from '../../functions/src/bank/statement';
import {
  findElements,
  findText,
  parseXmlDocument,
  requireText,
  type XmlElement,
} from '../../functions/src/bank/xml';
import { readBalance, selectBalance } from './camtBalances';
import { readEntry } from './camtEntries';
import {
  findAmountCurrency,
  findInteger,
  findTime,
  readElements,
  requireTime,
} from './camtValues';

const MESSAGE_TYPES = [
  { messageName: 'BkToCstmrAcctRpt', statementName: 'Rpt', isIntraday: true },
  {
    messageName: 'BkToCstmrAcctRptV01',
    statementName: 'Rpt',
    isIntraday: true,
  },
  { messageName: 'BkToCstmrStmt', statementName: 'Stmt', isIntraday: false },
  { messageName: 'BkToCstmrStmtV01', statementName: 'Stmt', isIntraday: false },
];

interface MessageHeader {
  isIntraday: boolean;
  creationTime: string;
  pageNumber: number | undefined;
}

/** `Acct/Ccy` is optional: without it, the first amount gives the currency. */
function findCurrency(
  statement: XmlElement,
  amountParents: XmlElement[]
): string | undefined {
  const [amountParent] = amountParents;
  const currency =
    findText(statement, 'Acct/Ccy')?.toUpperCase() ??
    (amountParent && (findAmountCurrency(amountParent) ?? ''));
  if (currency !== undefined && !isCurrency(currency)) {
    throw new AppError(
      'invalid_input',
      `Ccy "${currency}" is not an ISO 4217 currency`
    );
  }
  return currency;
}

/** Returns null for a statement with no currency, balance or entry. */
function readStatement(
  statement: XmlElement,
  header: MessageHeader
): Statement | null {
  const account = requireText(
    statement,
    'Acct/Id/IBAN',
    'Acct/Id/Othr/Id',
    'Acct/Id/BBAN',
    'Acct/Id/PrtryAcct/Id'
  );
  const balanceElements = findElements(statement, 'Bal');
  const entryElements = findElements(statement, 'Ntry');
  const currency = findCurrency(
    statement,
    balanceElements.concat(entryElements)
  );
  if (currency === undefined) {
    return null;
  }
  const balances = compact(
    readElements(balanceElements, 'Balance', (element) =>
      readBalance(element, currency)
    )
  );
  const ledger = selectBalance(balances, 'ledger', header.isIntraday);
  const available = selectBalance(balances, 'available', header.isIntraday);
  const creationTime = findTime(statement, 'CreDtTm') ?? header.creationTime;
  const balanceTime = ledger?.time ?? available?.time ?? creationTime;
  return {
    account: account.replace(/\s/g, '').toUpperCase(),
    currency,
    ledgerBalance: ledger?.amount ?? null,
    availableBalance: available?.amount ?? null,
    balanceTime,
    isIntraday: header.isIntraday,
    creationTime,
    sequenceNumber: findInteger(statement, 'ElctrncSeqNb'),
    pageNumber:
      findInteger(statement, 'StmtPgntn/PgNb', 'RptPgntn/PgNb') ??
      header.pageNumber,
    movements: compact(
      readElements(entryElements, 'Entry', (element) =>
        readEntry(element, currency, balanceTime)
      )
    ),
  };
}

/** Reads an ISO 20022 camt.052 report or camt.053 statement of any version. */
export function readCamt(bytes: Uint8Array): Statement[] {
  const root = parseXmlDocument(bytes);
  for (const { messageName, statementName, isIntraday } of MESSAGE_TYPES) {
    const statements = findElements(root, `${messageName}/${statementName}`);
    if (statements.length > 0) {
      const header: MessageHeader = {
        isIntraday,
        creationTime: requireTime(
          root,
          `${messageName}/GrpHdr/CreDtTm`,
          `${messageName}/${statementName}/CreDtTm`
        ),
        pageNumber: findInteger(root, `${messageName}/GrpHdr/MsgPgntn/PgNb`),
      };
      return compact(
        readElements(statements, 'Statement', (statement) =>
          readStatement(statement, header)
        )
      );
    }
  }
  throw new AppError(
    'invalid_input',
    'The file is not a camt.052 or camt.053 message: it has no BkToCstmrAcctRpt/Rpt or BkToCstmrStmt/Stmt'
  );
}
