import { getEmulatorContext } from '../../../dev/emulators/serverContext';
import { getDateInZone } from '../../../domain';
import { storeQuotes } from '../../../functions/src/bank/rates';

/** All organizations share the rates. CHF is stale, and UAH is missing. */
export function storeTestRates() {
  const date = getDateInZone(Date.now(), 'UTC');
  return storeQuotes(getEmulatorContext(), {
    GBP: { rate: '0.8', date },
    JPY: { rate: '160', date },
    USD: { rate: '1.25', date },
    CHF: { rate: '1', date: '2020-01-02' },
  });
}
