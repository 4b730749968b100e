import { buildMovement, createBank, DATE, NO_BALANCES } from './support/bank';

const MORNING = `${DATE}T09:00:00`;
const NOON = `${DATE}T12:00:00`;

let bank;

beforeEach(async () => {
  bank = await createBank();
});

async function readRunningBalances() {
  return (await bank.readMovements()).map(
    (movement) => movement.runningBalance
  );
}

async function readUpdateTimes() {
  const { accounts, getMovements } = bank.collections;
  const snapshots = await Promise.all([
    accounts.get(),
    getMovements(bank.account.id).get(),
  ]);
  return snapshots.flatMap(({ docs }) =>
    docs.map(({ updateTime }) => updateTime.valueOf())
  );
}

test.each([
  ['America/Los_Angeles', DATE, `${DATE}T07:00:00Z`, DATE],
  ['Asia/Tokyo', `${DATE}T00:30:00`, '2026-03-30T15:30:00Z', DATE],
  ['Asia/Tokyo', `${DATE}T20:00:00Z`, `${DATE}T20:00:00Z`, '2026-04-01'],
])(
  'in %s, %s is the instant %s on %s',
  async (timeZone, time, expectedTime, bookingDate) => {
    bank = await createBank({ timeZone });
    await bank.importStatement({
      movements: [buildMovement('1.00', { time })],
    });
    expect(await bank.readMovements()).toMatchObject([
      { time: Date.parse(expectedTime), bookingDate },
    ]);
  }
);

describe('running balances', () => {
  test('end on the ledger balance, in order of time and then of the file', async () => {
    await bank.importStatement({
      movements: [
        buildMovement('-1.00', { time: NOON }),
        buildMovement('300.00'),
        buildMovement('-20.00'),
      ],
    });
    expect(await readRunningBalances()).toEqual([
      '1021.00',
      '1001.00',
      '1000.00',
    ]);
  });

  test('are null when the bank has reported no balance', async () => {
    await bank.importStatement({
      ...NO_BALANCES,
      movements: [buildMovement('5.00')],
    });
    expect(await readRunningBalances()).toEqual([null]);
  });

  test.each([
    ['without a balance', NO_BALANCES],
    [
      "that repeat the previous day's balance",
      { isIntraday: true, balanceTime: '2026-03-30' },
    ],
  ])('count on across reports %s', async (_name, report) => {
    await bank.importStatement({ balanceTime: '2026-03-30' });
    await bank.importStatement({
      ...report,
      movements: [buildMovement('5.00', { time: MORNING })],
    });
    await bank.importStatement({
      ...report,
      movements: [buildMovement('7.00', { time: NOON })],
    });
    expect(await readRunningBalances()).toEqual(['1005.00', '1012.00']);
  });

  test('stay in order when an older statement arrives late', async () => {
    await bank.importStatement({
      sequenceNumber: 2,
      movements: [buildMovement('7.00')],
    });
    await bank.importStatement({
      sequenceNumber: 1,
      ledgerBalance: '993.00',
      movements: [buildMovement('5.00')],
    });
    expect(await readRunningBalances()).toEqual(['993.00', '1000.00']);
  });
});

describe('repeated entries', () => {
  test('a second import writes nothing', async () => {
    const statement = {
      movements: [
        buildMovement('5.00'),
        buildMovement('5.00'),
        buildMovement('-7.00'),
      ],
    };
    await bank.importStatement(statement);
    const updateTimes = await readUpdateTimes();
    await bank.importStatement(statement);
    expect(await readUpdateTimes()).toEqual(updateTimes);
  });

  test('identical entries of one statement are separate movements', async () => {
    await bank.importStatement({
      movements: [buildMovement('5.00'), buildMovement('5.00')],
    });
    expect(await readRunningBalances()).toEqual(['995.00', '1000.00']);
  });

  test.each([
    ['time', MORNING, NOON],
    ['bankReference', 'A', 'B'],
  ])(
    'entries of two reports that differ only in %s are separate movements',
    async (field, firstValue, secondValue) => {
      for (const value of [firstValue, secondValue]) {
        await bank.importStatement({
          ...NO_BALANCES,
          movements: [buildMovement('5.00', { [field]: value })],
        });
      }
      expect(await bank.readMovements()).toHaveLength(2);
    }
  );

  test("the day's statement completes an intraday movement and keeps its time", async () => {
    await bank.importStatement({
      ...NO_BALANCES,
      movements: [buildMovement('5.00', { time: NOON, bankReference: 'A' })],
    });
    await bank.importStatement({
      movements: [
        buildMovement('5.00', { description: 'Invoice 7', bankReference: 'A' }),
      ],
    });
    expect(await bank.readMovements()).toMatchObject([
      {
        time: Date.parse(`${NOON}+02:00`),
        description: 'Invoice 7',
        runningBalance: '1000.00',
      },
    ]);
  });

  test('concurrent imports of one statement store each movement once', async () => {
    const statement = {
      movements: [buildMovement('5.00'), buildMovement('7.00')],
    };
    await Promise.all([
      bank.importStatement(statement),
      bank.importStatement(statement),
    ]);
    expect(await readRunningBalances()).toEqual(['993.00', '1000.00']);
  });
});

describe('an import interrupted after its first transaction', () => {
  const statement = {
    movements: Array.from({ length: 520 }, () => buildMovement('1.00')),
  };

  beforeEach(async () => {
    const interruptImport = () => {
      throw new Error('Interrupted');
    };
    await expect(
      bank.importStatement(statement, interruptImport)
    ).rejects.toThrow('Interrupted');
  });

  test('has not changed the account', async () => {
    expect(await bank.readAccount()).toEqual(bank.account);
  });

  test('is completed by a second run', async () => {
    await bank.importStatement(statement);
    expect(await readRunningBalances()).toEqual(
      statement.movements.map((_movement, index) => `${481 + index}.00`)
    );
  });
});
