import { GrpcStatus } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type FunctionsErrorCode,
} from 'firebase-functions/v2/https';
import { AppError, type ErrorCode } from '../../../domain';
import type { Caller, ServerContext } from './context';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  invalid_input: 'invalid-argument',
  session_ended: 'unauthenticated',
  not_entitled: 'permission-denied',
  missing_role: 'permission-denied',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  version_conflict: 'aborted',
};

function toHttpsError(error: unknown): unknown {
  if (error instanceof AppError) {
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
    return new HttpsError(status, error.message, { code: error.code });
  }
  // An aborted transaction has exhausted its retries and committed nothing.
  if (
    error instanceof Error &&
    'code' in error &&
    error.code === GrpcStatus.ABORTED
  ) {
    return new HttpsError('aborted', 'Transaction contention', {
      code: 'server_busy',
    });
  }
  return error;
}

export function createCallable(
  context: ServerContext,
  operation: (
    context: ServerContext,
    caller: Caller,
    data: unknown
  ) => Promise<unknown>
): CallableFunction<unknown, unknown> {
  return onCall(async ({ auth, data, rawRequest }) => {
    const caller: Caller = {
      uid: auth?.uid ?? null,
      sessionId: auth?.token.sessionId ?? null,
      orgId: auth?.token.orgId ?? null,
      ipAddress: rawRequest.ip ?? '',
    };
    try {
      return await operation(context, caller, data);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}
