import fc from 'fast-check';
import { buildBalanceSeries } from '../../../src/components/balances/utils/balanceSeries';
import { buildValueAxis } from '../../../src/components/balances/utils/chartAxes';

const OPTIONS = { seed: 2041, numRuns: 50 };

function buildMovements(balances) {
  return balances.map((balance, index) => ({
    time: index * 1000,
    amount: String(balance - (balances[index - 1] ?? 0)),
    runningBalance: String(balance),
  }));
}

test('downsampling keeps the opening, lowest, highest and latest balance', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer(), { minLength: 1, maxLength: 2000, size: 'max' }),
      (balances) => {
        const { opening, lowest, highest, latest } = buildBalanceSeries(
          buildMovements(balances),
          null,
          0
        );
        expect(
          [opening, lowest, highest, latest].map(({ value }) => value)
        ).toEqual([
          0,
          Math.min(0, ...balances),
          Math.max(0, ...balances),
          balances.at(-1),
        ]);
      }
    ),
    OPTIONS
  );
});

test('an account without a reported balance has no series', () => {
  expect(buildBalanceSeries([], null, 0)).toBeNull();
});

test('the value axis spans the data with two to six ticks', () => {
  const balanceArbitrary = fc
    .bigInt(-(10n ** 15n), 10n ** 15n)
    .map((cents) => Number(cents) / 100);
  fc.assert(
    fc.property(
      balanceArbitrary,
      fc.oneof(fc.constant(0), fc.nat()),
      (lowest, range) => {
        const { ticks } = buildValueAxis(lowest, lowest + range);
        expect(ticks[0]).toBeLessThanOrEqual(lowest);
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(lowest + range);
        expect([2, 3, 4, 5, 6]).toContain(ticks.length);
      }
    ),
    { ...OPTIONS, numRuns: 500 }
  );
});
