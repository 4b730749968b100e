import { readFileSync } from 'node:fs';
import { readDocuments } from '../../support/documents';
import { ACCOUNT_NUMBER, buildCamt } from '../../unit/ops/support/camtBuilder';
import { buildEcbXml } from '../../unit/ops/support/ecbBuilder';
import {
  createTemporaryDirectory,
  createTemporaryFile,
} from '../../unit/ops/support/temporaryDirectory';
import { createBank, DATE } from './support/bank';
import { runOps } from '../../support/commandLine';

const ENTRY = { amount: '-500.00', time: DATE, name: 'Łódź Tekstylia' };
const STATEMENT = {
  balances: [{ type: 'CLBD', amount: '1500.00', time: DATE }],
  entries: [ENTRY],
};

let bank;

beforeEach(async () => {
  bank = await createBank();
});

/** `command` is split at spaces; `values` are passed as they are. */
function runCommand(command, ...values) {
  return runOps(bank.context, [...command.split(' '), ...values]);
}

test('account create stores the number in canonical form', async () => {
  await runCommand(
    'account create acme --name Payroll --currency usd --number',
    'de02 5001 0517 0137 0750 30'
  );
  expect(
    await readDocuments(
      bank.collections.accounts.where('name', '==', 'Payroll')
    )
  ).toMatchObject([
    {
      orgId: 'acme',
      number: 'DE02500105170137075030',
      bankCode: '',
      currency: 'USD',
    },
  ]);
});

test('account create needs a bank code with a domestic number', async () => {
  expect(
    await runCommand(
      'account create acme --name Payroll --currency USD --number 0042'
    )
  ).toMatchObject({
    exitCode: 1,
    stderr:
      "error: --bank-code '' is invalid for account 0042. A value is required.\n",
  });
});

test('statement read prints JSON without connecting', async () => {
  const { stdout, stderr } = await runCommand(
    'statement read',
    createTemporaryFile(buildCamt(STATEMENT))
  );
  expect(stderr).toBe('');
  expect(JSON.parse(stdout)).toEqual([
    {
      account: ACCOUNT_NUMBER,
      currency: 'EUR',
      ledgerBalance: '1500.00',
      availableBalance: null,
      movements: [
        { time: DATE, amount: '-500.00', description: 'Łódź Tekstylia' },
      ],
    },
  ]);
});

test('statement import stores the balance and reports what it did', async () => {
  const entries = [{ ...ENTRY, endToEndIds: await bank.releasePayments(1) }];
  const { stdout } = await runCommand(
    'statement import',
    createTemporaryFile(buildCamt({ ...STATEMENT, entries }))
  );
  expect(stdout).toBe(
    `${ACCOUNT_NUMBER} EUR: entries 1, new movements 1, payments matched 1, balance updated.\n`
  );
  expect((await bank.readAccount()).ledgerBalance).toBe('1500.00');
});

test('a long import shows progress', async () => {
  const xml = buildCamt({ ...STATEMENT, entries: Array(510).fill(ENTRY) });
  const { stderr } = await runCommand(
    'statement import',
    createTemporaryFile(xml)
  );
  expect(stderr).toContain('500 of 511 changes written');
});

test('a file with a bad last entry names it and writes nothing', async () => {
  const xml = buildCamt(STATEMENT, {
    entries: [ENTRY, { ...ENTRY, amount: '1,50' }],
  });
  expect(
    await runCommand('statement import', createTemporaryFile(xml))
  ).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('error: Statement 2: Entry 2: Amt "1,50"'),
  });
  expect(await bank.readMovements()).toEqual([]);
});

test('a listed message is rewritten byte for byte', async () => {
  await bank.releasePayments(2);
  const exported = await runCommand(
    'payments export -o',
    createTemporaryDirectory()
  );
  const [messageId] = (await runCommand('payments list')).stdout.split(' ');
  const rewritten = await runCommand(
    `payments rewrite ${messageId} -o`,
    createTemporaryDirectory()
  );
  expect(readFileSync(rewritten.stdout.trim())).toEqual(
    readFileSync(exported.stdout.trim())
  );
});

test('an unusable output directory leaves the payments unexported', async () => {
  const [paymentId] = await bank.releasePayments(1);
  expect(
    await runCommand('payments export -o', createTemporaryFile(''))
  ).toMatchObject({ exitCode: 1 });
  expect((await bank.readInstruction(paymentId)).messageId).toBeNull();
});

test('rates import and rates set add to the same rates', async () => {
  await runCommand(
    'rates import',
    createTemporaryFile(buildEcbXml({ [DATE]: { USD: '1.0812' } }))
  );
  await runCommand(`rates set uah 48,25 --date ${DATE}`);
  expect((await bank.collections.latestRates.get()).data().quotes).toEqual({
    USD: { rate: '1.0812', date: DATE },
    UAH: { rate: '48.25', date: DATE },
  });
});
