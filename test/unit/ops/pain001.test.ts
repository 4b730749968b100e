import fc from 'fast-check';
import {
  findElements,
  findText,
  findTexts,
  parseXmlDocument,
} from '../../../functions/src/bank/xml';
import { buildPain001 } from '../../../ops/formats/pain001';
import { instructionsArbitrary, PROPERTY_OPTIONS } from './support/arbitraries';
import { buildInstruction, MESSAGE } from './support/instructions';

function buildAndParse(instructions) {
  const root = parseXmlDocument(
    Buffer.from(buildPain001(MESSAGE, instructions))
  );
  return findElements(root, 'CstmrCdtTrfInitn')[0];
}

test.each([
  ['an IBAN', {}, 'CdtTrfTxInf/CdtrAcct/Id/IBAN', 'DE02500105170137075030'],
  ['a BIC', {}, 'CdtTrfTxInf/CdtrAgt/FinInstnId/BICFI', 'INGDDEFF'],
  [
    'a domestic account',
    { beneficiaryAccount: '000123' },
    'CdtTrfTxInf/CdtrAcct/Id/Othr/Id',
    '000123',
  ],
  [
    'a clearing code',
    { bankCode: '001234' },
    'CdtTrfTxInf/CdtrAgt/FinInstnId/ClrSysMmbId/MmbId',
    '001234',
  ],
  [
    'a domestic debit account',
    { debitAccountNumber: '0042' },
    'DbtrAcct/Id/Othr/Id',
    '0042',
  ],
  [
    'a missing debit bank code',
    { debitBankCode: '' },
    'DbtrAgt/FinInstnId/Othr/Id',
    'NOTPROVIDED',
  ],
  [
    'an amount in yen',
    { amount: '1200', currency: 'JPY' },
    'CdtTrfTxInf/Amt/InstdAmt',
    '1200',
  ],
  [
    'the execution date',
    { executionDate: '2027-01-01' },
    'ReqdExctnDt/Dt',
    '2027-01-01',
  ],
  ['the request for separate bookings', {}, 'BtchBookg', 'false'],
])('writes %s', (_name, overrides, path, expectedText) => {
  const message = buildAndParse([buildInstruction(1, overrides)]);
  expect(findText(message, `PmtInf/${path}`)).toBe(expectedText);
});

test.each([
  ['bankCode', 'CdtrAgt'],
  ['reference', 'RmtInf'],
])('an empty %s omits %s', (field, elementName) => {
  const message = buildAndParse([buildInstruction(1, { [field]: '' })]);
  expect(findElements(message, `PmtInf/CdtTrfTxInf/${elementName}`)).toEqual(
    []
  );
});

test('the control sum is exact beyond the precision of a double', () => {
  const instructions = Array.from({ length: 99 }, (_value, index) =>
    buildInstruction(index, { amount: '9999999999999.99' })
  );
  expect(findText(buildAndParse(instructions), 'GrpHdr/CtrlSum')).toBe(
    '989999999999999.01'
  );
});

test('payments share a block only with the same account, date and currency', () => {
  const message = buildAndParse([
    buildInstruction(1),
    buildInstruction(2, { debitAccountId: 'payroll' }),
    buildInstruction(3, { executionDate: '2026-04-02' }),
    buildInstruction(4, { currency: 'USD' }),
    buildInstruction(5),
  ]);
  expect(findTexts(message, 'PmtInf/NbOfTxs')).toEqual(['2', '1', '1', '1']);
});

test('every payment reads back once, with its text and amount unchanged', () => {
  fc.assert(
    fc.property(instructionsArbitrary, (instructions) => {
      const payments = findElements(
        buildAndParse(instructions),
        'PmtInf/CdtTrfTxInf'
      )
        .map((element) => ({
          id: findText(element, 'PmtId/EndToEndId'),
          beneficiaryName: findText(element, 'Cdtr/Nm'),
          beneficiaryAccount: findText(
            element,
            'CdtrAcct/Id/IBAN',
            'CdtrAcct/Id/Othr/Id'
          ),
          bankCode:
            findText(
              element,
              'CdtrAgt/FinInstnId/BICFI',
              'CdtrAgt/FinInstnId/ClrSysMmbId/MmbId'
            ) ?? '',
          amount: findText(element, 'Amt/InstdAmt'),
          currency: findElements(element, 'Amt/InstdAmt')[0].attributes.Ccy,
          reference: findText(element, 'RmtInf/Ustrd') ?? '',
        }))
        .sort((left, right) => left.id.localeCompare(right.id));
      expect(instructions).toMatchObject(payments);
    }),
    PROPERTY_OPTIONS
  );
});

test('the document does not depend on the order of the instructions', () => {
  fc.assert(
    fc.property(instructionsArbitrary, (instructions) => {
      expect(buildPain001(MESSAGE, [...instructions].reverse())).toBe(
        buildPain001(MESSAGE, instructions)
      );
    }),
    PROPERTY_OPTIONS
  );
});
