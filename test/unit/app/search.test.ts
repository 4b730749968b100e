import {
  indexPayment,
  searchEntries,
} from '../../../src/components/search/utils/searchIndex';
import { buildPayment } from '../support/records';

const payment = buildPayment({ beneficiaryName: 'Société Générale Straße' });
const entries = [indexPayment(payment)];

test.each([
  '2041',
  'inv 2041',
  'ＩＮＶ－２０４１',
  'SOCIETE',
  'societe 2041',
  'strasse generale',
  'de89 3704 0044',
  '12480',
  '12,480',
  '12.480',
  '12,480.50',
  '12.480,5',
  '12 480,50',
  "12'480.50",
  '€12,480.50',
  '12480.50 eur',
])('%s finds the payment', (query) => {
  expect(searchEntries(entries, query)).toEqual([payment]);
});

test.each(['', '.*', '2042', '12,480.51', '1,248.05', 'societe cargo'])(
  '"%s" finds nothing',
  (query) => {
    expect(searchEntries(entries, query)).toEqual([]);
  }
);
