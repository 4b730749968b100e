import { AppError, HOUR_MS } from '../../../domain';
import { hashValues } from '../core/crypto';
import type { BufferedTransaction } from '../core/transaction';

/** Counts one request against `key`. The count is lost if the transaction throws. */
export async function consumeHourlyLimit(
  transaction: BufferedTransaction,
  key: string[],
  maxRequestCount: number
): Promise<void> {
  const limitRef = transaction.collections.rateLimits.doc(hashValues(...key));
  const stored = await transaction.read(limitRef);
  const { requestCount, windowEndsAt } =
    stored && transaction.now < stored.windowEndsAt
      ? stored
      : { requestCount: 0, windowEndsAt: transaction.now + HOUR_MS };
  if (requestCount >= maxRequestCount) {
    throw new AppError('rate_limited');
  }
  transaction.set(limitRef, {
    requestCount: requestCount + 1,
    windowEndsAt,
    deleteAt: new Date(windowEndsAt),
  });
}
