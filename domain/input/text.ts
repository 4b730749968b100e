import { MAX_LENGTH } from '../limits';
import { acceptValue, rejectValue, type ParseResult } from './result';

// Controls, line separators, direction overrides, lone surrogates, and the two
// noncharacters that XML cannot carry.
const FORBIDDEN_CHARACTER =
  /[\p{Cc}\p{Cs}\u2028-\u202E\u2066-\u2069\uFFFE\uFFFF]/u;
// Copying from PDFs and web pages picks these up.
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B\u200E\u200F\u2060\uFEFF]/g;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;
const FULL_WIDTH_CHARACTERS = /[\uFF01-\uFF5E\uFFE0-\uFFE6]/g;

// NFC composes at most 4 code points, of at most 2 code units each, into one.
const MAX_CODE_UNITS_PER_CHARACTER = 8;

// Letters that NFKD does not decompose.
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

export function hasForbiddenCharacter(text: string): boolean {
  return FORBIDDEN_CHARACTER.test(text);
}

function trimText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Trims, and narrows full-width characters. Full NFKC would read `10²` as `102`. */
export function normalizeCode(text: string): string {
  return trimText(text).replace(FULL_WIDTH_CHARACTERS, (character) =>
    character.normalize('NFKC')
  );
}

/** Removes differences of case, accents, width and invisible characters, for comparison. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]|\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[ßæœøłđıς]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

export function splitWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Folds `text` and drops its spaces and punctuation. */
export function toComparisonKey(text: string): string {
  return splitWords(text).join('');
}

export function parseOptionalText(
  text: string,
  maxLength: number
): ParseResult {
  const trimmedText = trimText(text);
  // Normalization takes quadratic time on a long run of combining marks.
  if (trimmedText.length > maxLength * MAX_CODE_UNITS_PER_CHARACTER) {
    return rejectValue('too_long');
  }
  const value = trimmedText.normalize('NFC');
  if ([...value].length > maxLength) {
    return rejectValue('too_long');
  }
  return hasForbiddenCharacter(value)
    ? rejectValue('invalid_characters')
    : acceptValue(value);
}

export function parseRequiredText(
  text: string,
  maxLength: number
): ParseResult {
  return VISIBLE_CHARACTER.test(text)
    ? parseOptionalText(text, maxLength)
    : rejectValue('required');
}

export function parseName(text: string): ParseResult {
  return parseRequiredText(text, MAX_LENGTH.name);
}

/** The reason field is multiline, so line breaks become spaces. */
export function parseReason(text: string): ParseResult {
  return parseRequiredText(text.replace(/[\r\n]+/g, ' '), MAX_LENGTH.reason);
}
