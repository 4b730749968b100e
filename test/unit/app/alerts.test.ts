import {
  AlertService,
  GROUPING_DELAY_MS,
} from '../../../src/services/AlertService';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { buildUser } from '../support/records';

const MESSAGE = {
  id: 'first',
  userId: 'me',
  kind: 'needs_release',
  paymentId: 'payment',
  userRequestId: null,
};

let showAlert;
let deliverMessage;

beforeEach(() => {
  jest.useFakeTimers();
  useSessionStore.setState({ phase: 'entitled', user: buildUser() });
  showAlert = jest.fn();
  const pushChannel = {
    permissionState: async () => 'granted',
    onMessage(handler) {
      deliverMessage = (message) => {
        handler(message);
        return jest.advanceTimersByTimeAsync(GROUPING_DELAY_MS);
      };
    },
  };
  new AlertService(
    { pushChannel, alerts: { showAlert } },
    null
  ).startListening();
});

test('a repeated message raises one alert', async () => {
  await deliverMessage(MESSAGE);
  await deliverMessage(MESSAGE);
  expect(showAlert.mock.calls).toMatchObject([
    [{ link: 'countersign://payments/payment' }],
  ]);
});

test("another user's message raises none", async () => {
  await deliverMessage({ ...MESSAGE, userId: 'previous-user' });
  expect(showAlert).not.toHaveBeenCalled();
});

test('with notifications off, a message raises none', async () => {
  useSessionStore.setState({
    user: buildUser({ notificationsEnabled: false }),
  });
  await deliverMessage(MESSAGE);
  expect(showAlert).not.toHaveBeenCalled();
});
