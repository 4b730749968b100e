import type {
  Device,
  DeviceIdentity,
  Unsubscribe,
} from '../../../src/services/device';
import { DEV_SSO_REDIRECT_URI } from '../../environment';
import { alerts } from './alerts';
import { biometrics } from './biometrics';
import { getSettings, subscribeToEvent } from './controls';
import { DatePicker } from './DatePicker';
import { SsoView } from './SsoView';
import { secureStorage, storage } from './storage';

async function getIdentity(): Promise<DeviceIdentity> {
  const id = sessionStorage.getItem('deviceId') ?? crypto.randomUUID();
  sessionStorage.setItem('deviceId', id);
  return {
    id,
    name: `Browser tab ${id.slice(0, 4)}`,
    platform: 'ios',
    isTablet: false,
  };
}

function onConnectivityChange(
  listener: (isConnected: boolean) => void
): Unsubscribe {
  const subscription = new AbortController();
  for (const name of ['online', 'offline']) {
    window.addEventListener(name, () => listener(name === 'online'), {
      signal: subscription.signal,
    });
  }
  // The emulators are local, so a host without a network still counts as connected.
  listener(true);
  return () => subscription.abort();
}

export const browserDevice: Omit<Device, 'pushChannel'> = {
  clock: {
    getTime: () => Date.now() + getSettings().clockOffsetMs,
    getUptime: () => performance.now(),
  },
  getIdentity,
  getRandomBytes: (byteCount) =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  storage,
  secureStorage,
  biometrics,
  alerts,
  copyText: (text) => navigator.clipboard.writeText(text),
  onConnectivityChange,
  onLifecycleChange: (listener) => subscribeToEvent('lifecycle', listener),
  onLinkOpened: (listener) => subscribeToEvent('link', listener),
  ssoRedirectUri: DEV_SSO_REDIRECT_URI,
  SsoView,
  DatePicker,
};
