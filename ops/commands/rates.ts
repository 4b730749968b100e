import type { Command } from 'commander';
import {
  getDateInZone,
  RATE_BASE_CURRENCY,
  type Decimal,
  type PlainDate,
  type Quote,
} from '../../domain';
import { readEcbRates } from '../../functions/src/bank/ecbRates';
import { storeQuotes } from '../../functions/src/bank/rates';
import {
  parseDate,
  parsePath,
  parseQuotedCurrency,
  parseRate,
} from '../argumentParsers';
import type { ContextProvider } from '../connect';
import { readInputFile } from '../files';

function printQuotes(
  quotes: Record<string, Quote>,
  storedCurrencies: string[]
): void {
  for (const [currency, { rate, date }] of Object.entries(quotes)) {
    const outcome = storedCurrencies.includes(currency)
      ? 'stored'
      : 'skipped, because a newer rate is stored';
    console.log(
      `1 ${RATE_BASE_CURRENCY} = ${rate} ${currency} on ${date}: ${outcome}`
    );
  }
}

export function addRateCommands(
  program: Command,
  getContext: ContextProvider
): void {
  const ratesCommand = program
    .command('rates')
    .description('import or set exchange rates');

  ratesCommand
    .command('import')
    .description(
      'store the rates of a file, and keep those of other currencies'
    )
    .argument('<file>', "rates in the ECB's daily XML format", parsePath)
    .action(async (path: string) => {
      const quotes = readEcbRates(await readInputFile(path));
      printQuotes(quotes, await storeQuotes(await getContext(), quotes));
    });

  ratesCommand
    .command('set')
    .description('store the rate of one currency')
    .argument('<currency>', 'the currency, such as UAH', parseQuotedCurrency)
    .argument('<rate>', `its units for 1 ${RATE_BASE_CURRENCY}`, parseRate)
    .option(
      '--date <yyyy-mm-dd>',
      'the date of the rate',
      parseDate,
      getDateInZone(Date.now(), 'UTC')
    )
    .action(
      async (
        currency: string,
        rate: Decimal,
        { date }: { date: PlainDate }
      ) => {
        const quotes = { [currency]: { rate, date } };
        printQuotes(quotes, await storeQuotes(await getContext(), quotes));
      }
    );
}
