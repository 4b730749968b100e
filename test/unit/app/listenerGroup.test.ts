import { onSnapshot } from 'firebase/firestore';
import { RETRY_DELAY_MS } from '../../../src/services/async';
import {
  ListenerGroup,
  STALE_TIMEOUT_MS,
} from '../../../src/services/data/ListenerGroup';
import { watchQuery } from '../../../src/services/firebase/watch';
import { useConnectionStore } from '../../../src/stores/connectionStore';

jest.mock('firebase/firestore', () => ({
  onSnapshot: jest.fn(() => jest.fn()),
}));

let onData;

function emitSnapshot({ fromCache }) {
  const [, , onNext] = onSnapshot.mock.lastCall;
  onNext({ metadata: { fromCache }, docChanges: () => [] });
}

function emitRefusal() {
  const [, , , onError] = onSnapshot.mock.lastCall;
  onError({ code: 'permission-denied' });
  jest.advanceTimersByTime(Math.max(STALE_TIMEOUT_MS, RETRY_DELAY_MS));
}

beforeEach(() => {
  jest.useFakeTimers();
  onData = jest.fn();
  new ListenerGroup(jest.fn()).setListener('payments', watchQuery({}), onData);
});

test('an empty snapshot from the cache is not data', () => {
  emitSnapshot({ fromCache: true });
  expect(onData).not.toHaveBeenCalled();
});

test('a refused listener makes live data stale', () => {
  emitSnapshot({ fromCache: false });
  emitRefusal();
  expect(useConnectionStore.getState().dataStatus).toBe('stale');
});

test('a refused listener reopens, and the data is live again', () => {
  const listenCount = onSnapshot.mock.calls.length;
  emitRefusal();
  expect(onSnapshot).toHaveBeenCalledTimes(listenCount + 1);
  emitSnapshot({ fromCache: false });
  expect(useConnectionStore.getState().dataStatus).toBe('live');
});
