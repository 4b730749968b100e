import { importStatements } from '../../../functions/src/bank/importStatements';
import {
  buildMovement,
  buildStatement,
  createBank,
  DATE,
  NO_BALANCES,
} from './support/bank';

let bank;

beforeEach(async () => {
  bank = await createBank();
});

async function readLedgerBalance() {
  return (await bank.readAccount()).ledgerBalance;
}

test("a closing balance holds at the end of the organization's day", async () => {
  await bank.importStatement();
  expect(await bank.readAccount()).toMatchObject({
    ledgerBalance: '1000.00',
    availableBalance: '900.00',
    updatedAt: Date.parse(`${DATE}T23:59:59.999+02:00`),
  });
});

test('a balance with only a date holds at the creation time of a report from that day', async () => {
  await bank.importStatement({ creationTime: `${DATE}T11:00:00` });
  expect((await bank.readAccount()).updatedAt).toBe(
    Date.parse(`${DATE}T11:00:00+02:00`)
  );
});

test.each([
  ['balanceTime', '2026-03-30', DATE],
  ['creationTime', '2026-04-01T01:00:00', '2026-04-01T02:00:00'],
  ['sequenceNumber', 9, 10],
  ['pageNumber', 1, 2],
])(
  'a statement with an earlier %s keeps the newer balance',
  async (field, earlierValue, laterValue) => {
    await bank.importStatement({ [field]: laterValue, ledgerBalance: '2.00' });
    await bank.importStatement({
      [field]: earlierValue,
      ledgerBalance: '1.00',
    });
    expect(await readLedgerBalance()).toBe('2.00');
  }
);

test('a repeated statement does not undo a later one with the same time', async () => {
  for (const ledgerBalance of ['1.00', '2.00', '1.00']) {
    await bank.importStatement({ ledgerBalance });
  }
  expect(await readLedgerBalance()).toBe('2.00');
});

test('a report without balances leaves the balance as it is', async () => {
  await bank.importStatement({ balanceTime: '2026-03-30' });
  await bank.importStatement({
    ...NO_BALANCES,
    movements: [buildMovement('-5.00')],
  });
  expect(await readLedgerBalance()).toBe('1000.00');
});

test.each([
  [
    'an unknown account',
    { account: '0042' },
    'No account has number=0042 and currency=EUR',
  ],
  [
    'a future date',
    { balanceTime: '2999-01-01' },
    '2999-01-01, which is in the future',
  ],
])(
  '%s in the second statement stops the first from being written',
  async (_name, overrides, expectedMessage) => {
    const statements = [
      buildStatement({ movements: [buildMovement('5.00')] }),
      buildStatement(overrides),
    ];
    await expect(importStatements(bank.context, statements)).rejects.toThrow(
      expectedMessage
    );
    expect(await bank.readAccount()).toEqual(bank.account);
    expect(await bank.readMovements()).toEqual([]);
  }
);
