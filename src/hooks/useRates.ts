import { EMPTY_RATES, type Rates } from '../../domain';
import { useDataStore } from '../stores/dataStore';

export function useRates(): Rates {
  return useDataStore((state) => state.rates) ?? EMPTY_RATES;
}
