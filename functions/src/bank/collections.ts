import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import { getCollections } from '../core/collections';
import { hashValues } from '../core/crypto';
import type { ImportState, PaymentMessage, StoredMovement } from './records';

export interface BankCollections {
  paymentMessages: CollectionReference<PaymentMessage>;
  getImportStateRef(
    accountNumber: string,
    currency: string
  ): DocumentReference<ImportState>;
  getMovements(accountId: string): CollectionReference<StoredMovement>;
}

export function getBankCollections(db: Firestore): BankCollections {
  return {
    paymentMessages: db.collection('paymentMessages'),
    getImportStateRef: (accountNumber, currency) =>
      db.collection('importStates').doc(hashValues(accountNumber, currency)),
    getMovements: getCollections(db).getMovements,
  } as BankCollections;
}
