import notifee, { AuthorizationStatus } from '@notifee/react-native';
import {
  getAlertPermission,
  requestAlertPermission,
} from '../../../src/native/alertPermission';
import { createMemoryStorage } from './support/memoryStorage';
import { mockAndroidPlatform } from './support/platform';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock')
);

function mockStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('iOS maps %s to %s', async (statusName, expectedPermission) => {
  mockStatus(AuthorizationStatus[statusName]);
  expect(await getAlertPermission(createMemoryStorage())).toBe(
    expectedPermission
  );
});

test('a request resolves to the resulting permission', async () => {
  mockStatus(AuthorizationStatus.AUTHORIZED);
  expect(await requestAlertPermission(createMemoryStorage())).toBe('granted');
});

describe('DENIED on Android', () => {
  beforeEach(() => mockStatus(AuthorizationStatus.DENIED));

  test('is undetermined on API 33 before the first request', async () => {
    mockAndroidPlatform(33);
    expect(await getAlertPermission(createMemoryStorage())).toBe(
      'undetermined'
    );
  });

  test('is denied on API 33 after a request', async () => {
    mockAndroidPlatform(33);
    const storage = createMemoryStorage();
    await requestAlertPermission(storage);
    expect(await getAlertPermission(storage)).toBe('denied');
  });

  test('is denied on API 32, which has no permission prompt', async () => {
    mockAndroidPlatform(32);
    expect(await getAlertPermission(createMemoryStorage())).toBe('denied');
  });
});
