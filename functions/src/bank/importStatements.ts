import { chunk } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { applyChanges } from './applyChanges';
import { planImport, type Change } from './planImport';
import { resolveStatement, type ResolvedStatement } from './resolveStatement';
import type { Statement } from './statement';

// Keeps a transaction, with its index entries, under Firestore's 10 MiB limit.
const CHANGES_PER_TRANSACTION = 500;

export interface ImportProgress {
  account: string;
  writtenCount: number;
  totalCount: number;
}

export interface ImportResult {
  account: string;
  currency: string;
  entryCount: number;
  newMovementCount: number;
  bookedPaymentCount: number;
  isBalanceUpdated: boolean;
}

type ProgressListener = (progress: ImportProgress) => void;

/** Returns the changes that this call wrote. */
async function writeStatement(
  context: ServerContext,
  statement: ResolvedStatement,
  onProgress?: ProgressListener
): Promise<Change[]> {
  const plan = await planImport(context.db, statement);
  const batches = chunk(plan.changes, CHANGES_PER_TRANSACTION);
  const writtenChanges: Change[] = [];
  for (const [index, changes] of batches.entries()) {
    const revision = plan.revision + index;
    if (!(await applyChanges(context, statement, { revision, changes }))) {
      // A concurrent import changed the account, so the rest needs a new plan.
      return writtenChanges.concat(
        await writeStatement(context, statement, onProgress)
      );
    }
    writtenChanges.push(...changes);
    onProgress?.({
      account: statement.account.number,
      writtenCount: writtenChanges.length,
      totalCount: plan.changes.length,
    });
  }
  return writtenChanges;
}

function summarizeChanges(
  { account, entries }: ResolvedStatement,
  changes: Change[]
): ImportResult {
  return {
    account: account.number,
    currency: account.currency,
    entryCount: entries.length,
    newMovementCount: changes.filter(
      (change) => change.kind === 'movement' && change.isNew
    ).length,
    bookedPaymentCount: changes.filter(({ kind }) => kind === 'booking').length,
    isBalanceUpdated: changes.some(({ kind }) => kind === 'balance'),
  };
}

/**
 * Stores balances and movements, and marks released payments as booked. Every
 * statement is validated before the first write. Idempotent, so a second call
 * completes an interrupted one.
 */
export async function importStatements(
  context: ServerContext,
  statements: Statement[],
  onProgress?: ProgressListener
): Promise<ImportResult[]> {
  const resolvedStatements: ResolvedStatement[] = [];
  for (const statement of statements) {
    resolvedStatements.push(await resolveStatement(context, statement));
  }
  const results: ImportResult[] = [];
  for (const statement of resolvedStatements) {
    const changes = await writeStatement(context, statement, onProgress);
    results.push(summarizeChanges(statement, changes));
  }
  return results;
}
