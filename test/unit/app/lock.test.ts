import { HOUR_MS, IDLE_TIMEOUT_MS } from '../../../domain';
import { LockService } from '../../../src/services/access/LockService';
import { getServerTime } from '../../../src/services/serverTime';
import { useProfileStore } from '../../../src/stores/profileStore';
import { useSessionStore } from '../../../src/stores/sessionStore';

const START_TIME = 1_800_000_000_000;

let time;
let uptime;
let lock;
const clock = { getTime: () => time, getUptime: () => uptime };

function startProcess() {
  uptime = 0;
  lock = new LockService({ clock }, null, null);
  lock.lockIfIdle();
}

function isLocked() {
  lock.lockIfIdle();
  return useSessionStore.getState().isLocked;
}

beforeEach(() => {
  time = START_TIME;
  useProfileStore.setState({
    session: { clockOffsetMs: 0 },
    lastActivityAt: START_TIME,
  });
  useSessionStore.setState({ isLocked: false });
  startProcess();
});

test.each([
  [IDLE_TIMEOUT_MS - 1, false],
  [IDLE_TIMEOUT_MS, true],
])('after %i ms of sleep, isLocked is %s', (durationMs, expected) => {
  time += durationMs;
  expect(isLocked()).toBe(expected);
});

test('idle time counts across a restart', () => {
  time += IDLE_TIMEOUT_MS;
  startProcess();
  expect(isLocked()).toBe(true);
});

test('the first touch after the timeout does not restart it', () => {
  time += IDLE_TIMEOUT_MS;
  lock.recordActivity();
  expect(isLocked()).toBe(true);
});

test('a clock set back by exactly the idle time still locks', () => {
  uptime += IDLE_TIMEOUT_MS;
  expect(isLocked()).toBe(true);
});

test('a clock set back does not move the estimate of server time', () => {
  time -= HOUR_MS;
  lock.lockIfIdle();
  expect(getServerTime(clock)).toBe(START_TIME);
});
