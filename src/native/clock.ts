import type { Clock } from '../services/device';

// React Native defines this global but ships no type for it.
declare const performance: { now(): number };

export const clock: Clock = {
  getTime: () => Date.now(),
  getUptime: () => performance.now(),
};
