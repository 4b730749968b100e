import type { DocumentReference } from 'firebase-admin/firestore';
import { AppError } from '../../../domain';
import type { Collections } from './collections';
import type { Receipt } from './records';

export function getReceiptRef(
  { receipts }: Collections,
  uid: string,
  requestId: string
): DocumentReference<Receipt> {
  return receipts.doc(`${uid}:${requestId}`);
}

/** Answers a repeated request from its receipt. */
export function replayReceipt<Result>(
  { request }: Receipt,
  inputHash: string
): Result {
  if (!request) {
    throw new AppError(
      'request_not_applied',
      'requestId was closed by resolveRequest'
    );
  }
  if (request.inputHash !== inputHash) {
    throw new AppError(
      'request_id_reused',
      'requestId was used with a different input'
    );
  }
  return JSON.parse(request.resultJson);
}
