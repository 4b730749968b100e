import type {
  DocumentReference,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import type { Timestamp } from '../../../domain';
import { getCollections, type Collections } from './collections';
import type { ServerContext } from './context';

/**
 * Wraps a Firestore transaction, which forbids a read after a write. Documents
 * are fetched once, `read` sees earlier writes, and each changed document is
 * written once at commit.
 */
export class BufferedTransaction {
  readonly collections: Collections;
  /** The time of this attempt. */
  readonly now: Timestamp;
  private readonly transaction: Transaction;
  private readonly documentsByPath = new Map<string, unknown>();
  private readonly changedRefsByPath = new Map<string, DocumentReference>();

  constructor(transaction: Transaction, context: ServerContext) {
    this.transaction = transaction;
    this.collections = getCollections(context.db);
    this.now = context.now();
  }

  /** Fetches `refs` in one round trip, so that reading them needs no other. */
  async preload(refs: DocumentReference[]): Promise<void> {
    const missingRefs = new Map(
      refs
        .filter((ref) => !this.documentsByPath.has(ref.path))
        .map((ref) => [ref.path, ref])
    );
    if (missingRefs.size === 0) {
      return;
    }
    for (const snapshot of await this.transaction.getAll(
      ...missingRefs.values()
    )) {
      this.documentsByPath.set(snapshot.ref.path, snapshot.data() ?? null);
    }
  }

  async read<T extends object>(ref: DocumentReference<T>): Promise<T | null> {
    await this.preload([ref]);
    return this.documentsByPath.get(ref.path) as T | null;
  }

  /** Does not see this transaction's buffered writes. */
  async runQuery<T>(query: Query<T>): Promise<T[]> {
    const { docs } = await this.transaction.get(query);
    return docs.map((snapshot) => snapshot.data());
  }

  set<T extends object>(ref: DocumentReference<T>, data: NoInfer<T>): void {
    this.documentsByPath.set(ref.path, data);
    this.changedRefsByPath.set(ref.path, ref);
  }

  delete(ref: DocumentReference): void {
    this.documentsByPath.set(ref.path, null);
    this.changedRefsByPath.set(ref.path, ref);
  }

  flushWrites(): void {
    for (const [path, ref] of this.changedRefsByPath) {
      const data = this.documentsByPath.get(path);
      if (data) {
        this.transaction.set(ref, data);
      } else {
        this.transaction.delete(ref);
      }
    }
  }
}

/** `execute` runs again on contention, so it must have no effect outside `transaction`. */
export function runTransaction<T>(
  context: ServerContext,
  execute: (transaction: BufferedTransaction) => Promise<T>
): Promise<T> {
  return context.db.runTransaction(async (firestoreTransaction) => {
    const transaction = new BufferedTransaction(firestoreTransaction, context);
    const result = await execute(transaction);
    transaction.flushWrites();
    return result;
  });
}
