import {
  AppError,
  DAY_MS,
  EMPTY_RATES,
  getDateInZone,
  type Quote,
} from '../../../domain';
import type { ServerContext } from '../core/context';
import { runTransaction } from '../core/transaction';
import { readEcbRates } from './ecbRates';

const FETCH_TIMEOUT_MS = 20_000;

/** A future quote would make every correct one look older. */
function rejectFutureQuotes(
  context: ServerContext,
  quotes: Record<string, Quote>
): void {
  // Zones east of UTC are up to one date ahead.
  const maxDate = getDateInZone(context.now() + DAY_MS, 'UTC');
  for (const [currency, { date }] of Object.entries(quotes)) {
    if (date > maxDate) {
      throw new AppError(
        'invalid_input',
        `The ${currency} rate is dated ${date}, which is in the future`
      );
    }
  }
}

/** Returns the currencies that were stored: a quote older than the stored one is skipped. */
export async function storeQuotes(
  context: ServerContext,
  quotes: Record<string, Quote>
): Promise<string[]> {
  rejectFutureQuotes(context, quotes);
  return runTransaction(context, async (transaction) => {
    const { latestRates } = transaction.collections;
    const storedRates = (await transaction.read(latestRates)) ?? EMPTY_RATES;
    const newQuotes = Object.fromEntries(
      Object.entries(quotes).filter(
        ([currency, { date }]) =>
          date >= (storedRates.quotes[currency]?.date ?? '')
      )
    );
    transaction.set(latestRates, {
      quotes: { ...storedRates.quotes, ...newQuotes },
    });
    return Object.keys(newQuotes);
  });
}

/** Stores the rates at `url`. On any failure it rejects, and the stored rates stay. */
export async function updateRatesFromUrl(
  context: ServerContext,
  url: string,
  timeoutMs: number = FETCH_TIMEOUT_MS
): Promise<void> {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (!response.ok) {
    throw new Error(
      `The rates request failed with HTTP status ${response.status}`
    );
  }
  await storeQuotes(context, readEcbRates(bytes));
}
