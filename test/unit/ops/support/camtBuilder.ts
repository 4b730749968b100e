import XmlBuilder from 'fast-xml-builder';

export const ACCOUNT_NUMBER = 'DE02120300000000202051';

const builder = new XmlBuilder({ format: true, ignoreAttributes: false });

function buildAmount(amount, currency) {
  return {
    Amt: { '@_Ccy': currency, '#text': amount.replace(/^-/, '') },
    CdtDbtInd: amount.startsWith('-') ? 'DBIT' : 'CRDT',
  };
}

function buildTime(time) {
  return time.includes('T') ? { DtTm: time } : { Dt: time };
}

function buildEntry(entry, accountCurrency) {
  const {
    amount,
    time,
    name,
    remittance,
    status = 'BOOK',
    endToEndIds = ['NOTPROVIDED'],
  } = entry;
  const role = amount.startsWith('-') ? 'Cdtr' : 'Dbtr';
  return {
    ...buildAmount(amount, entry.currency ?? accountCurrency),
    Sts: { Cd: status },
    BookgDt: buildTime(time),
    AcctSvcrRef: entry.bankReference,
    BkTxCd: { Prtry: { Cd: 'TRANSFER' } },
    NtryDtls: {
      TxDtls: endToEndIds.map((id) => ({
        Refs: { EndToEndId: id },
        RltdPties: name && { [role]: { Pty: { Nm: name } } },
        RmtInf: remittance && { Ustrd: remittance },
      })),
    },
  };
}

function buildStatement(
  { account = ACCOUNT_NUMBER, currency = 'EUR', balances = [], entries = [] },
  index
) {
  return {
    Id: `STATEMENT-${index + 1}`,
    Acct: {
      Id: /^[A-Z]{2}/.test(account)
        ? { IBAN: account }
        : { Othr: { Id: account } },
      Ccy: currency,
    },
    Bal: balances.map((balance) => ({
      Tp: { CdOrPrtry: { Cd: balance.type } },
      ...buildAmount(balance.amount, balance.currency ?? currency),
      Dt: buildTime(balance.time),
    })),
    Ntry: entries.map((entry) => buildEntry(entry, currency)),
  };
}

/**
 * Builds a camt.053.001.08 document. Times are ISO 8601 text and amounts are signed.
 * The first statement's `creationTime` dates the message.
 */
export function buildCamt(...statements) {
  const { creationTime = new Date().toISOString() } = statements[0];
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    'Document': {
      '@_xmlns': 'urn:iso:std:iso:20022:tech:xsd:camt.053.001.08',
      'BkToCstmrStmt': {
        GrpHdr: { MsgId: 'MESSAGE-1', CreDtTm: creationTime },
        Stmt: statements.map(buildStatement),
      },
    },
  });
}

export function convertToCamt052(xml) {
  return xml
    .replace('camt.053', 'camt.052')
    .replaceAll('BkToCstmrStmt>', 'BkToCstmrAcctRpt>')
    .replaceAll('Stmt>', 'Rpt>');
}
