import { Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import type { DeviceIdentity } from '../services/device';
import type { Installation } from './installation';

export async function getDeviceIdentity(
  installation: Installation
): Promise<DeviceIdentity> {
  return {
    id: await installation.initialize(),
    name: DeviceInfo.getModel(),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    isTablet: DeviceInfo.isTablet(),
  };
}
