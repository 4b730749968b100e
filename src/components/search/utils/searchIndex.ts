import {
  isCurrency,
  normalizeCode,
  parseAmount,
  splitWords,
  toComparisonKey,
  type Account,
  type Decimal,
  type Payment,
  type UserRequest,
} from '../../../../domain';

export interface SearchEntry<Item> {
  item: Item;
  /** The item's searchable fields, folded and separated by line breaks. */
  text: string;
  amount?: Decimal;
}

// A typed amount is tried with both separator conventions, so "1.234" and "1,234" both find 1234.
const AMOUNT_LOCALES = ['en', 'de'];
const TWO_DECIMAL_CURRENCY = 'EUR';

// Unchanged records keep their identity, so each is folded once.
const paymentEntries = new WeakMap<Payment, SearchEntry<Payment>>();

function foldFields(...fields: string[]): string {
  return fields.map(toComparisonKey).join('\n');
}

export function indexPayment(item: Payment): SearchEntry<Payment> {
  const entry = paymentEntries.get(item) ?? {
    item,
    text: foldFields(
      item.reference,
      item.beneficiaryName,
      item.beneficiaryAccount
    ),
    amount: item.amount,
  };
  paymentEntries.set(item, entry);
  return entry;
}

export function indexAccount(item: Account): SearchEntry<Account> {
  return { item, text: foldFields(item.name, item.number) };
}

export function indexRequest(item: UserRequest): SearchEntry<UserRequest> {
  return { item, text: foldFields(item.displayName, item.userId, item.code) };
}

function createAmountMatcher(query: string): (amount: Decimal) => boolean {
  const text = normalizeCode(query)
    .toUpperCase()
    .replace(/[A-Z]{3}/, (code) => (isCurrency(code) ? '' : code))
    .replace(/\p{Sc}/u, '')
    .trim();
  if (/^\d+$/.test(text)) {
    return (amount) => amount.startsWith(text);
  }
  const parsed = AMOUNT_LOCALES.map((locale) =>
    parseAmount(text, TWO_DECIMAL_CURRENCY, locale)
  ).find(({ ok }) => ok);
  if (!parsed?.ok) {
    return () => false;
  }
  // A whole number also finds the amounts that add only a fraction to it.
  const value = parsed.value.replace(/\.00$/, '');
  const unitsPrefix = `${value}.`;
  return (amount) => amount === value || amount.startsWith(unitsPrefix);
}

export function searchEntries<Item>(
  entries: SearchEntry<Item>[],
  query: string
): Item[] {
  const words = splitWords(query);
  // Words match in any order, but the groups of an IBAN or an amount belong together.
  const terms = words.every((word) => /\d/.test(word))
    ? [words.join('')]
    : words;
  if (words.length === 0) {
    return [];
  }
  const matchesAmount = createAmountMatcher(query);
  return entries
    .filter(
      ({ text, amount }) =>
        terms.every((term) => text.includes(term)) ||
        (amount !== undefined && matchesAmount(amount))
    )
    .map(({ item }) => item);
}
