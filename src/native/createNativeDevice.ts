import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import type { Device } from '../services/device';
import { createAlertPresenter } from './alertPresenter';
import { AndroidDatePicker } from './AndroidDatePicker';
import { createBiometricStore } from './biometricStore';
import { clock } from './clock';
import { onConnectivityChange } from './connectivity';
import { getDeviceIdentity } from './identity';
import { createInstallation } from './installation';
import { IosDatePicker } from './IosDatePicker';
import { onLifecycleChange } from './lifecycle';
import { onLinkOpened } from './links';
import { getRandomBytes } from './randomBytes';
import { createSecureStorage } from './secureStorage';
import { SsoView } from './SsoView';

type NativeDeviceOptions = Pick<Device, 'pushChannel' | 'ssoRedirectUri'>;

/**
 * Call once, at the top level of the entry point: it registers Notifee's
 * background handler, which Android can run without mounting a component.
 */
export function createNativeDevice({
  pushChannel,
  ssoRedirectUri,
}: NativeDeviceOptions): Device {
  const storage = createAsyncStorage('countersign');
  const installation = createInstallation(storage);

  return {
    clock,
    getIdentity: () => getDeviceIdentity(installation),
    getRandomBytes,
    storage,
    secureStorage: createSecureStorage(installation),
    biometrics: createBiometricStore(installation),
    alerts: createAlertPresenter(storage),
    pushChannel,
    copyText: (text) => Clipboard.setString(text),
    onConnectivityChange,
    onLifecycleChange,
    onLinkOpened,
    ssoRedirectUri,
    SsoView,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}
