import { EMPTY_RATES, type Quote } from '../../../domain';
import type { ServerContext } from '../core/context';
import { runTransaction } from '../core/transaction';

/** Returns the currencies that were stored: a quote older than the stored one is skipped. */
export function storeQuotes(
  context: ServerContext,
  quotes: Record<string, Quote>
): Promise<string[]> {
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
