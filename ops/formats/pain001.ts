import Big from 'big.js';
import { groupBy, sortBy } from 'es-toolkit';
import XmlBuilder from 'fast-xml-builder';
import { isValidBIC } from 'ibantools';
import { getFractionDigits, isIban } from '../../domain';
import type { PaymentMessage } from '../../functions/src/bank/records';
import type { Instruction } from '../../functions/src/core/records';

const NAMESPACE = 'urn:iso:std:iso:20022:tech:xsd:pain.001.001.09';
const INITIATING_PARTY_NAME = 'Countersign';
// Leaves room for a block number within the 35 characters of `PmtInfId`.
const BLOCK_ID_PREFIX_LENGTH = 28;

/** Keys are child elements in schema order, and `@_` marks an attribute. An undefined value is omitted. */
type XmlContent = Record<string, unknown>;

const builder = new XmlBuilder({ format: true, ignoreAttributes: false });

function buildAccountId(number: string): XmlContent {
  return isIban(number) ? { IBAN: number } : { Othr: { Id: number } };
}

function buildAgent(bankCode: string): XmlContent | undefined {
  if (bankCode === '') {
    return undefined;
  }
  return {
    FinInstnId: isValidBIC(bankCode)
      ? { BICFI: bankCode }
      : { ClrSysMmbId: { MmbId: bankCode } },
  };
}

/** The control sum adds amounts regardless of their currency. */
function buildTotals(instructions: Instruction[]): XmlContent {
  const sum = instructions.reduce(
    (total, { amount }) => total.plus(amount),
    Big(0)
  );
  const fractionDigits = Math.max(
    ...instructions.map(({ currency }) => getFractionDigits(currency))
  );
  return { NbOfTxs: instructions.length, CtrlSum: sum.toFixed(fractionDigits) };
}

function buildTransaction(instruction: Instruction): XmlContent {
  return {
    PmtId: { EndToEndId: instruction.id },
    Amt: {
      InstdAmt: { '@_Ccy': instruction.currency, '#text': instruction.amount },
    },
    CdtrAgt: buildAgent(instruction.bankCode),
    Cdtr: { Nm: instruction.beneficiaryName },
    CdtrAcct: { Id: buildAccountId(instruction.beneficiaryAccount) },
    RmtInf:
      instruction.reference === ''
        ? undefined
        : { Ustrd: instruction.reference },
  };
}

function getBlockKey({
  debitAccountId,
  executionDate,
  currency,
}: Instruction): string {
  return `${debitAccountId} ${executionDate} ${currency}`;
}

/** `instructions` is not empty, and all have the same block key. */
function buildPaymentBlock(
  blockId: string,
  instructions: Instruction[]
): XmlContent {
  const {
    executionDate,
    debtorName,
    debitAccountNumber,
    debitCurrency,
    debitBankCode,
  } = instructions[0] as Instruction;
  return {
    PmtInfId: blockId,
    PmtMtd: 'TRF',
    // Separate bookings carry the EndToEndId that the statement import matches.
    BtchBookg: false,
    ...buildTotals(instructions),
    ReqdExctnDt: { Dt: executionDate },
    Dbtr: { Nm: debtorName },
    DbtrAcct: { Id: buildAccountId(debitAccountNumber), Ccy: debitCurrency },
    DbtrAgt: buildAgent(debitBankCode) ?? {
      FinInstnId: { Othr: { Id: 'NOTPROVIDED' } },
    },
    CdtTrfTxInf: instructions.map(buildTransaction),
  };
}

/** Builds a pain.001.001.09 document. The result does not depend on the order of `instructions`. */
export function buildPain001(
  message: Pick<PaymentMessage, 'id' | 'createdAt'>,
  instructions: Instruction[]
): string {
  const blocks = Object.values(
    groupBy(sortBy(instructions, ['releasedAt', 'id']), getBlockKey)
  );
  const blockIdPrefix = message.id.slice(0, BLOCK_ID_PREFIX_LENGTH);
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    'Document': {
      '@_xmlns': NAMESPACE,
      'CstmrCdtTrfInitn': {
        GrpHdr: {
          MsgId: message.id,
          CreDtTm: new Date(message.createdAt).toISOString(),
          ...buildTotals(instructions),
          InitgPty: { Nm: INITIATING_PARTY_NAME },
        },
        PmtInf: blocks.map((block, index) =>
          buildPaymentBlock(`${blockIdPrefix}-${index + 1}`, block)
        ),
      },
    },
  });
}
