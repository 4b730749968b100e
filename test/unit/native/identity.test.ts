import DeviceInfo from 'react-native-device-info';
import { getDeviceIdentity } from '../../../src/native/identity';
import { mockAndroidPlatform } from './support/platform';

jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock')
);

test('combines the installation id with the model and the platform', async () => {
  mockAndroidPlatform();
  DeviceInfo.getModel.mockReturnValue('Pixel Tablet');
  DeviceInfo.isTablet.mockReturnValue(true);

  const identity = await getDeviceIdentity({
    initialize: async () => 'installation-1',
  });

  expect(identity).toEqual({
    id: 'installation-1',
    name: 'Pixel Tablet',
    platform: 'android',
    isTablet: true,
  });
});
