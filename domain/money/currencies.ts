import { data as isoCurrencies } from 'currency-codes';

// ISO 4217 also lists metals, funds and test codes, in which nobody is paid.
const NON_TENDER_CODE =
  /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

const fractionDigitsByCurrency = new Map(
  isoCurrencies
    .filter(({ code }) => !NON_TENDER_CODE.test(code))
    .map(({ code, digits }) => [code, digits === 0 ? 0 : 2])
);

export const CURRENCIES: readonly string[] = [
  ...fractionDigitsByCurrency.keys(),
].sort();

export function isCurrency(code: string): boolean {
  return fractionDigitsByCurrency.has(code);
}

export function getFractionDigits(currency: string): number {
  return fractionDigitsByCurrency.get(currency) ?? 2;
}
