import type { Command } from 'commander';
import { pick } from 'es-toolkit';
import {
  importStatements,
  type ImportProgress,
  type ImportResult,
} from '../../functions/src/bank/importStatements';
import type { Statement } from '../../functions/src/bank/statement';
import { parsePath } from '../argumentParsers';
import type { ContextProvider } from '../connect';
import { readInputFile } from '../files';
import { readCamt } from '../formats/camt';

const FILE_DESCRIPTION = 'an ISO 20022 camt.052 or camt.053 file';

function formatStatements(statements: Statement[]): string {
  const summaries = statements.map((statement) => ({
    ...pick(statement, [
      'account',
      'currency',
      'ledgerBalance',
      'availableBalance',
    ]),
    movements: statement.movements.map((movement) =>
      pick(movement, ['time', 'amount', 'description'])
    ),
  }));
  return JSON.stringify(summaries, null, 2);
}

function printProgress({
  account,
  writtenCount,
  totalCount,
}: ImportProgress): void {
  if (writtenCount < totalCount) {
    console.error(
      `${account}: ${writtenCount} of ${totalCount} changes written`
    );
  }
}

function printResult(result: ImportResult): void {
  const details = [
    `entries ${result.entryCount}`,
    `new movements ${result.newMovementCount}`,
    `payments matched ${result.bookedPaymentCount}`,
    result.isBalanceUpdated ? 'balance updated' : 'no newer balance',
  ];
  console.log(`${result.account} ${result.currency}: ${details.join(', ')}.`);
}

export function addStatementCommands(
  program: Command,
  getContext: ContextProvider
): void {
  const statementCommand = program
    .command('statement')
    .description('import or read a bank statement');

  statementCommand
    .command('import')
    .description(
      'store balances and booked movements, and match released payments'
    )
    .argument('<file>', FILE_DESCRIPTION, parsePath)
    .action(async (path: string) => {
      console.error(`Reading ${path}`);
      const statements = readCamt(await readInputFile(path));
      const results = await importStatements(
        await getContext(),
        statements,
        printProgress
      );
      results.forEach(printResult);
    });

  statementCommand
    .command('read')
    .description('print what would be imported as JSON, without a server')
    .argument('<file>', FILE_DESCRIPTION, parsePath)
    .action(async (path: string) => {
      console.log(formatStatements(readCamt(await readInputFile(path))));
    });
}
