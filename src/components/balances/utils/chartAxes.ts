import { HOUR_MS, type Timestamp } from '../../../../domain';

export interface Axis {
  min: number;
  max: number;
  ticks: number[];
}

const MAX_TIME_INTERVAL_COUNT = 3;

function listTicks(min: number, max: number, step: number): number[] {
  return Array.from(
    { length: Math.floor((max - min) / step) + 1 },
    (_, index) => min + index * step
  );
}

/** Spans `lowest` to `highest` with round, whole-number ticks. */
export function buildValueAxis(lowest: number, highest: number): Axis {
  const padding = highest === lowest ? Math.max(Math.abs(highest) / 10, 1) : 0;
  const minStep = Math.max((highest - lowest) / 3 + padding, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude *
    ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const min = Math.floor((lowest - padding) / step) * step;
  const max = Math.ceil((highest + padding) / step) * step;
  return { min, max, ticks: listTicks(min, max, step) };
}

/** Spans at least an hour, with ticks on whole hours. */
export function buildTimeAxis(start: Timestamp, end: Timestamp): Axis {
  const min = Math.floor(start / HOUR_MS) * HOUR_MS;
  const max = Math.max(end, min + HOUR_MS);
  const step =
    Math.ceil((max - min) / HOUR_MS / MAX_TIME_INTERVAL_COUNT) * HOUR_MS;
  return { min, max, ticks: listTicks(min, max, step) };
}

/** Maps `value` on `axis` to a pixel between `start` and `end`. */
export function scaleValue(
  value: number,
  { min, max }: Axis,
  start: number,
  end: number
): number {
  return Math.round(start + ((value - min) / (max - min)) * (end - start));
}
