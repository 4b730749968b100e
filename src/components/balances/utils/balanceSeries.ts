import Big from 'big.js';
import type { Decimal, Movement, Timestamp } from '../../../../domain';

export interface BalancePoint {
  time: Timestamp;
  balance: Decimal;
  /** `balance` as a double, for drawing only. */
  value: number;
}

export interface BalanceSeries {
  points: BalancePoint[];
  opening: BalancePoint;
  latest: BalancePoint;
  lowest: BalancePoint;
  highest: BalancePoint;
}

const MAX_BUCKET_COUNT = 100;

function createPoint(time: Timestamp, balance: Decimal): BalancePoint {
  return { time, balance, value: Number(balance) };
}

function findExtremes(
  points: BalancePoint[]
): Pick<BalanceSeries, 'lowest' | 'highest'> {
  return {
    lowest: points.reduce((lowest, point) =>
      point.value < lowest.value ? point : lowest
    ),
    highest: points.reduce((highest, point) =>
      point.value > highest.value ? point : highest
    ),
  };
}

/** Keeps each time bucket's lowest, highest and last point, so that no peak or level is lost. */
function downsamplePoints(
  points: BalancePoint[],
  durationMs: number
): BalancePoint[] {
  const bucketMs = Math.max(durationMs / MAX_BUCKET_COUNT, 1);
  const buckets = new Map<number, BalancePoint[]>();
  for (const point of points) {
    const index = Math.floor(point.time / bucketMs);
    const bucket = buckets.get(index) ?? [];
    bucket.push(point);
    buckets.set(index, bucket);
  }
  return [...buckets.values()].flatMap((bucket) => {
    const { lowest, highest } = findExtremes(bucket);
    return bucket.filter(
      (point) =>
        point === lowest || point === highest || point === bucket.at(-1)
    );
  });
}

/** Returns null when the bank has reported no balance. */
export function buildBalanceSeries(
  movements: Movement[],
  ledgerBalance: Decimal | null,
  now: Timestamp
): BalanceSeries | null {
  const [first] = movements;
  const openingBalance = first
    ? first.runningBalance &&
      Big(first.runningBalance).minus(first.amount).toFixed()
    : ledgerBalance;
  if (!openingBalance) {
    return null;
  }
  const opening = createPoint(first?.time ?? now, openingBalance);
  const steps = movements.flatMap(({ time, runningBalance }) =>
    runningBalance ? createPoint(time, runningBalance) : []
  );
  const lastStep = steps.at(-1) ?? opening;
  const latest = { ...lastStep, time: Math.max(lastStep.time, now) };
  const points = [
    opening,
    ...downsamplePoints(steps, latest.time - opening.time),
    latest,
  ];
  return { points, opening, latest, ...findExtremes(points) };
}
