import fc from 'fast-check';
import { readCamt } from '../../../ops/formats/camt';
import {
  amountArbitrary,
  createCorruptionArbitrary,
  PROPERTY_OPTIONS,
  throwsOnlyAppError,
} from './support/arbitraries';
import {
  ACCOUNT_NUMBER,
  buildCamt,
  convertToCamt052,
} from './support/camtBuilder';
import { XML_VARIANTS } from './support/xmlVariants';

const DATE = '2026-03-31';
const ENTRY = {
  amount: '-500.00',
  time: `${DATE}T10:15:00+02:00`,
  name: 'Müller & Söhne',
  remittance: 'INV-7',
  bankReference: '000042',
  endToEndIds: ['0001'],
};
const STATEMENT = {
  creationTime: '2026-04-01T02:00:00Z',
  balances: [
    { type: 'OPBD', amount: '400.00', time: DATE },
    { type: 'CLBD', amount: '-100.00', time: DATE },
    { type: 'CLAV', amount: '900.00', time: DATE },
  ],
  entries: [ENTRY],
};
const XML = buildCamt(STATEMENT);

function readXml(xml) {
  return readCamt(Buffer.from(xml));
}

function readStatement(overrides) {
  return readXml(buildCamt({ ...STATEMENT, ...overrides }))[0];
}

function readMovement(xml) {
  return readXml(xml)[0].movements[0];
}

describe('a statement', () => {
  test('gives its account, closing balances and booked movements', () => {
    expect(readXml(XML)).toEqual([
      {
        account: ACCOUNT_NUMBER,
        currency: 'EUR',
        ledgerBalance: '-100.00',
        availableBalance: '900.00',
        balanceTime: DATE,
        isIntraday: false,
        creationTime: STATEMENT.creationTime,
        movements: [
          {
            time: ENTRY.time,
            amount: '-500.00',
            description: 'Müller & Söhne · INV-7',
            bankReference: '000042',
            endToEndIds: ['0001'],
          },
        ],
      },
    ]);
  });

  test.each(Object.entries(XML_VARIANTS))(
    'reads the same with %s',
    (_name, transformXml) => {
      expect(readXml(transformXml(XML))).toEqual(readXml(XML));
    }
  );

  test('reads the same in version 2', () => {
    const xml = XML.replace('<Cd>BOOK</Cd>', 'BOOK').replace(/<\/?Pty>/g, '');
    expect(readXml(xml)).toEqual(readXml(XML));
  });

  test('reads the same in version 1', () => {
    const xml = XML.replaceAll('BkToCstmrStmt', 'BkToCstmrStmtV01').replace(
      /<\/?(NtryDtls|CdOrPrtry|Pty)>/g,
      ''
    );
    expect(readXml(xml)).toEqual(readXml(XML));
  });

  test('keeps the leading zeros of an account number', () => {
    expect(readStatement({ account: '0012345' }).account).toBe('0012345');
  });

  test('takes its currency from the amounts when the account has none', () => {
    const xml = buildCamt({ ...STATEMENT, currency: 'CHF' }).replace(
      '<Ccy>CHF</Ccy>',
      ''
    );
    expect(readXml(xml)[0].currency).toBe('CHF');
  });
});

describe('balances', () => {
  const balances = [
    { type: 'ITBD', amount: '2.00', time: '2026-04-01T09:00:00' },
    { type: 'CLBD', amount: '1.00', time: DATE },
  ];

  test('are null when only opening balances are given', () => {
    expect(readStatement({ balances: [STATEMENT.balances[0]] })).toMatchObject({
      ledgerBalance: null,
      availableBalance: null,
    });
  });

  test('in another currency are ignored', () => {
    expect(
      readStatement({ balances: [{ ...balances[1], currency: 'USD' }] })
        .ledgerBalance
    ).toBeNull();
  });

  test('of a statement are the closing ones', () => {
    expect(readStatement({ balances }).ledgerBalance).toBe('1.00');
  });

  test('of an intraday report are the latest ones', () => {
    expect(
      readXml(convertToCamt052(buildCamt({ balances })))[0].ledgerBalance
    ).toBe('2.00');
  });
});

describe('an entry', () => {
  test.each(['PDNG', 'INFO', 'FUTR'])('with status %s is skipped', (status) => {
    expect(
      readStatement({ entries: [{ ...ENTRY, status }] }).movements
    ).toEqual([]);
  });

  test('that is a batch is one movement with every end-to-end ID', () => {
    const endToEndIds = ['A', 'B', 'C'];
    expect(
      readStatement({ entries: [{ ...ENTRY, endToEndIds }] }).movements
    ).toMatchObject([{ amount: '-500.00', endToEndIds }]);
  });

  test('that is a reversal keeps the sign of its indicator', () => {
    expect(
      readMovement(XML.replace('<Sts>', '<RvslInd>true</RvslInd><Sts>')).amount
    ).toBe('-500.00');
  });

  test('with an offset on its date stays on that date', () => {
    const entries = [{ ...ENTRY, time: `${DATE}+13:00` }];
    expect(readStatement({ entries }).movements[0].time).toBe(DATE);
  });

  test('has no bank reference when the file gives a placeholder', () => {
    expect(
      readMovement(XML.replace('000042', 'NONREF')).bankReference
    ).toBeUndefined();
  });

  test('loses line breaks and direction overrides from its description', () => {
    expect(
      readMovement(XML.replace('INV-7', 'A\n  B\u202EC')).description
    ).toBe('Müller & Söhne · A B C');
  });

  test('has a description of at most 300 characters', () => {
    const { description } = readMovement(
      XML.replace('INV-7', '𠮷'.repeat(400))
    );
    expect([...description]).toHaveLength(300);
  });

  test('keeps every digit of its amount', () => {
    fc.assert(
      fc.property(fc.constantFrom('', '-'), amountArbitrary, (sign, digits) => {
        const entries = [{ ...ENTRY, amount: sign + digits }];
        expect(readStatement({ entries }).movements[0].amount).toBe(
          sign + digits
        );
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('bad input', () => {
  test.each([
    ['a truncated file', XML.slice(0, -40), /not well-formed XML: .*line \d+/],
    ['CSV', 'date;amount\n2026-03-31;5', 'not well-formed XML'],
    [
      'a custom entity',
      '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>',
      'not well-formed XML',
    ],
    [
      'another message type',
      XML.replaceAll('BkToCstmrStmt', 'CstmrCdtTrfInitn'),
      'not a camt.052 or camt.053',
    ],
    [
      'a missing account',
      XML.replace(ACCOUNT_NUMBER, ''),
      /Statement 1: Acct\/Id\/IBAN .* is missing/,
    ],
    [
      'a decimal comma',
      XML.replace('500.00', '500,00'),
      'Statement 1: Entry 1: Amt "500,00"',
    ],
    ['a signed amount', XML.replace('500.00', '-500.00'), 'Amt "-500.00"'],
    [
      'a fraction of a cent',
      XML.replace('900.00', '900.005'),
      'Balance 3: Amt "900.005"',
    ],
    ['an unknown indicator', XML.replaceAll('DBIT', 'D'), 'CdtDbtInd "D"'],
    ['an unknown status', XML.replace('BOOK', 'DONE'), 'Sts "DONE"'],
    ['an unknown currency', XML.replaceAll('EUR', 'EURO'), 'Ccy "EURO"'],
    [
      'an impossible date',
      XML.replaceAll(DATE, '2026-02-30'),
      '"2026-02-30" is not an ISO 8601',
    ],
    [
      'a local date format',
      XML.replace(ENTRY.time, '01/02/2026'),
      '"01/02/2026" is not an ISO 8601',
    ],
    [
      'an entry in another currency',
      buildCamt({ entries: [{ ...ENTRY, currency: 'USD' }] }),
      'Amt is in USD, but the account is in EUR',
    ],
  ])('%s is refused with its cause', (_name, xml, expectedMessage) => {
    expect(() => readXml(xml)).toThrow(expectedMessage);
  });

  test('a Latin-1 file is refused, not misread', () => {
    expect(() => readCamt(Buffer.from(XML, 'latin1'))).toThrow('not UTF-8');
  });

  test('random corruption never causes an unexpected error', () => {
    const compactXml = XML_VARIANTS['no indentation'](XML);
    fc.assert(
      fc.property(createCorruptionArbitrary(compactXml), (xml) => {
        expect(throwsOnlyAppError(() => readXml(xml))).toBe(true);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 1000 }
    );
  });
});
