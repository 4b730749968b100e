import { sortBy } from 'es-toolkit';
import {
  AppError,
  isCurrency,
  plainDateSchema,
  type PlainDate,
  type Quote,
} from '../../../domain';
import { findElements, parseXmlDocument, type XmlElement } from './xml';

const DECIMAL = /^\d{1,12}(\.\d{1,12})?$/;

export function isValidRate(rate: string): boolean {
  return DECIMAL.test(rate) && Number(rate) > 0;
}

function readDate({ attributes: { time = '' } }: XmlElement): PlainDate {
  if (!plainDateSchema.safeParse(time).success) {
    throw new AppError(
      'invalid_input',
      `Cube time="${time}" is not a date as yyyy-mm-dd`
    );
  }
  return time;
}

function readQuotes(dayElement: XmlElement): Record<string, Quote> {
  const date = readDate(dayElement);
  const quotes: Record<string, Quote> = {};
  for (const { attributes } of findElements(dayElement, 'Cube')) {
    const { currency = '', rate = '' } = attributes;
    if (!isValidRate(rate)) {
      throw new AppError(
        'invalid_input',
        `rate="${rate}" of currency="${currency}" is not a positive decimal`
      );
    }
    // Feeds also quote metals and withdrawn currencies, in which nobody is paid.
    if (isCurrency(currency)) {
      quotes[currency] = { rate, date };
    }
  }
  return quotes;
}

/** Reads the ECB's euro reference rates. Of a file with several days, it reads the newest. */
export function readEcbRates(bytes: Uint8Array): Record<string, Quote> {
  const dayElements = findElements(parseXmlDocument(bytes), 'Cube/Cube');
  const newestDayElement = sortBy(dayElements, [readDate]).at(-1);
  const quotes = newestDayElement ? readQuotes(newestDayElement) : {};
  if (Object.keys(quotes).length === 0) {
    throw new AppError(
      'invalid_input',
      "The file has no rates in the ECB's daily XML format (Cube/Cube/Cube)"
    );
  }
  return quotes;
}
