import * as deployedFunctions from '../../../functions/src';
import { CALLABLE_TABLE } from './callableTable';

const BACKGROUND_FUNCTIONS = [
  'flushReleaseJournal',
  'notifyOnReceipt',
  'updateRates',
];

test('every deployed function is in the table or is a known background function', () => {
  expect(new Set(Object.keys(deployedFunctions))).toEqual(
    new Set([
      ...CALLABLE_TABLE.map(({ name }) => name),
      ...BACKGROUND_FUNCTIONS,
    ])
  );
});
