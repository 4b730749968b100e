import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { AppError } from '../../../domain';
import type { BufferedTransaction } from '../core/transaction';

export async function requireDocument<T>(
  ref: DocumentReference<T>,
  notFoundMessage: string = `${ref.path} does not exist`
): Promise<T> {
  const data = (await ref.get()).data();
  if (!data) {
    throw new AppError('not_found', notFoundMessage);
  }
  return data;
}

export async function listDocuments<T>(query: Query<T>): Promise<T[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

export async function requireInTransaction<T extends object>(
  transaction: BufferedTransaction,
  ref: DocumentReference<T>
): Promise<T> {
  const data = await transaction.read(ref);
  if (!data) {
    throw new AppError('not_found', `${ref.path} does not exist`);
  }
  return data;
}
