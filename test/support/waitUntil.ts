import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 100_000;

/** Polls `readValue` until `isExpected` accepts its result, and returns that result. */
export async function waitUntil(readValue, isExpected) {
  const deadline = Date.now() + TIMEOUT_MS;
  let value = await readValue();
  while (!isExpected(value)) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out with value=${JSON.stringify(value)}`);
    }
    await sleep(POLL_INTERVAL_MS);
    value = await readValue();
  }
  return value;
}
