import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';
import { onConnectivityChange } from '../../../src/native/connectivity';
import { onLifecycleChange } from '../../../src/native/lifecycle';
import { onLinkOpened } from '../../../src/native/links';
import { flushPromises } from './support/flushPromises';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);

const listener = jest.fn();

/** Calls the handler most recently passed to `emitter.addEventListener`. */
function emitEvent(emitter, event) {
  const handler = emitter.addEventListener.mock.lastCall.at(-1);
  handler(event);
}

beforeEach(() => listener.mockClear());

describe('onConnectivityChange', () => {
  test("disables NetInfo's reachability requests", () => {
    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected=%s as %s', (isConnected, expected) => {
    onConnectivityChange(listener);
    emitEvent(NetInfo, { isConnected, isInternetReachable: false });
    expect(listener.mock.calls).toEqual([[expected]]);
  });
});

describe('onLifecycleChange', () => {
  test.each(['active', 'inactive', 'background'])('reports %s', (state) => {
    onLifecycleChange(listener);
    emitEvent(AppState, state);
    expect(listener.mock.calls).toEqual([[state]]);
  });

  test.each(['unknown', 'extension'])('ignores %s', (state) => {
    onLifecycleChange(listener);
    emitEvent(AppState, state);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('onLinkOpened', () => {
  const LINK = 'countersign://payments/payment-1';

  beforeEach(() => Linking.getInitialURL.mockResolvedValue(null));

  test('reports the link that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValue(LINK);
    onLinkOpened(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('reports a link that opens while the app runs', () => {
    onLinkOpened(listener);
    emitEvent(Linking, { url: LINK });
    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('ignores another scheme', () => {
    onLinkOpened(listener);
    emitEvent(Linking, { url: 'https://bank.example/payments/payment-1' });
    expect(listener).not.toHaveBeenCalled();
  });

  test('does not report the launch link after unsubscribing', async () => {
    Linking.getInitialURL.mockResolvedValue(LINK);
    const unsubscribe = onLinkOpened(listener);
    unsubscribe();
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });
});
