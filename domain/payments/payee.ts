import { isIban } from '../input/accountNumber';
import { foldText, splitWords, toComparisonKey } from '../input/text';
import type { PaymentFields } from '../records/payment';

const LEGAL_SUFFIXES = new Set(
  splitWords(`ab ad ag and aps as asa bhd bv co company corp corporation cie ead
    eood eurl ev gmbh inc incorporated jsc kft kg kgaa kk lda limited llc llp
    lp ltd ltda mbh nv nyrt ohg ood oy oyj plc pte pty pvt sa sarl sas sdn se
    sl slu spa spolsro spzoo srl sro sti tbk ug und zrt αε επε ικε ад еоод оод ооо тов`)
);
const LEGAL_PREFIXES = new Set(splitWords('pt cv ао зао оао ооо пао пат тов'));
const MAX_SUFFIX_WORD_COUNT = 5;
// These scripts attach the legal form without a space.
const UNSPACED_LEGAL_FORMS =
  /株式会社|有限会社|合同会社|\(株\)|股份有限公司|有限责任公司|有限公司|주식회사|\(주\)/g;

/** Punctuation splits a suffix such as "Sp. z o.o." into several words. */
function stripLegalSuffixes(words: string[]): string[] {
  const maxWordCount = Math.min(MAX_SUFFIX_WORD_COUNT, words.length - 1);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount -= 1) {
    if (LEGAL_SUFFIXES.has(words.slice(-wordCount).join(''))) {
      return stripLegalSuffixes(words.slice(0, -wordCount));
    }
  }
  return words;
}

/** Equal for names that differ only in case, accents, spacing or legal form. */
export function getPayeeNameKey(name: string): string {
  const foldedName = foldText(name);
  const words = stripLegalSuffixes(
    splitWords(foldedName.replace(UNSPACED_LEGAL_FORMS, ''))
  );
  const hasLegalPrefix = words.length > 1 && LEGAL_PREFIXES.has(words[0] ?? '');
  const key = words
    .slice(hasLegalPrefix ? 1 : 0)
    .join('')
    // "Müller" is also written "Mueller".
    .replace(/([aou])e/g, '$1');
  return key || foldedName;
}

/** A domestic account number is unique only within its bank. */
export function getPayeeAccountKey({
  beneficiaryAccount,
  bankCode,
}: Pick<PaymentFields, 'beneficiaryAccount' | 'bankCode'>): string {
  if (isIban(beneficiaryAccount)) {
    return beneficiaryAccount;
  }
  // A BIC with the branch code XXX is the same as its first eight characters.
  const bankKey = toComparisonKey(bankCode).replace(/^(.{8})xxx$/, '$1');
  return `${bankKey}:${toComparisonKey(beneficiaryAccount)}`;
}
