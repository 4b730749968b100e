// The browser has neither pull to refresh nor accessibility actions, so they are tested here.
import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaymentRows } from '../../../src/components/payments/components/PaymentRows';
import { MemberContext } from '../../../src/hooks/useMember';
import { ServicesContext } from '../../../src/hooks/useServices';
import { useConnectionStore } from '../../../src/stores/connectionStore';
import { useDecisionStore } from '../../../src/stores/decisionStore';
import { buildPayment, buildUser, TODAY } from '../support/records';

const payment = buildPayment();
const sync = { refreshData: jest.fn() };

function renderRows(roles, isConnected = true) {
  useConnectionStore.setState({ isConnected, dataStatus: 'live' });
  const member = {
    user: buildUser({ roles }),
    organization: { roster: { suspended: [] } },
    today: TODAY,
  };
  render(
    <GestureHandlerRootView>
      <NavigationContext value={{}}>
        <ServicesContext value={{ sync }}>
          <MemberContext value={member}>
            <PaymentRows
              list={{ payments: [payment], nextWindow: null }}
              selection={{ payments: [] }}
            />
          </MemberContext>
        </ServicesContext>
      </NavigationContext>
    </GestureHandlerRootView>
  );
}

function listActionLabels() {
  return screen
    .getByRole('button')
    .props.accessibilityActions.map(({ label }) => label);
}

test.each([
  ['authorizer', ['Authorize', 'Reject']],
  ['releaser', ['Reject']],
  ['viewer', []],
])('a screen reader offers a %s %j', (role, expectedLabels) => {
  renderRows([role]);
  expect(listActionLabels()).toEqual(expectedLabels);
});

test('offline, a row offers no action', () => {
  renderRows(['authorizer'], false);
  expect(listActionLabels()).toEqual([]);
});

test('an accessibility action opens the confirmation', () => {
  renderRows(['authorizer']);
  fireEvent(screen.getByRole('button'), 'accessibilityAction', {
    nativeEvent: { actionName: 'authorize' },
  });
  expect(useDecisionStore.getState().request).toMatchObject({
    action: 'authorize',
    payments: [payment],
  });
});

test('pulling the list refreshes the data', async () => {
  renderRows(['viewer']);
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')
  );
  expect(sync.refreshData).toHaveBeenCalledTimes(1);
});
