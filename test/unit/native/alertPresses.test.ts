import notifee, { EventType } from '@notifee/react-native';
import {
  createPressData,
  registerPressHandlers,
} from '../../../src/native/alertPresses';
import { flushPromises } from './support/flushPromises';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock')
);

const LINK = 'countersign://payments/payment-1';
const listener = jest.fn();

function createNotification() {
  return { id: 'alert-1', data: createPressData(LINK) };
}

function emitForegroundEvent(type, notification = createNotification()) {
  const [handler] = notifee.onForegroundEvent.mock.lastCall;
  handler({ type, detail: { notification } });
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('while the app runs', () => {
  let unsubscribe;

  beforeEach(() => {
    const onAlertOpened = registerPressHandlers();
    unsubscribe = onAlertOpened(listener);
  });

  test('reports a foreground press', () => {
    emitForegroundEvent(EventType.PRESS);
    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('reports a background press', async () => {
    const [handler] = notifee.onBackgroundEvent.mock.lastCall;
    await handler({
      type: EventType.PRESS,
      detail: { notification: createNotification() },
    });
    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('reports a press on each display of a reused alert id', () => {
    emitForegroundEvent(EventType.PRESS);
    emitForegroundEvent(EventType.PRESS);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test.each(['DELIVERED', 'DISMISSED'])('ignores a %s event', (typeName) => {
    emitForegroundEvent(EventType[typeName]);
    expect(listener).not.toHaveBeenCalled();
  });

  test('ignores a notification without a link', () => {
    emitForegroundEvent(EventType.PRESS, { id: 'alert-1' });
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', () => {
    unsubscribe();
    emitForegroundEvent(EventType.PRESS);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('when a press launches the app', () => {
  const notification = createNotification();
  let onAlertOpened;

  beforeEach(async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification });
    onAlertOpened = registerPressHandlers();
    await flushPromises();
  });

  test('reports it to a listener that subscribes later', () => {
    onAlertOpened(listener);
    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('reports it once when it also arrives as an event', () => {
    onAlertOpened(listener);
    emitForegroundEvent(EventType.PRESS, notification);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not repeat it for a second subscription', () => {
    onAlertOpened(jest.fn());
    onAlertOpened(listener);
    expect(listener).not.toHaveBeenCalled();
  });
});
