import type { ComponentType } from 'react';
import type { AlertPresenter, PushChannel } from './alerts';
import type { BiometricStore } from './biometrics';
import type { Unsubscribe } from './subscription';
import type { DatePickerProps, SsoViewProps } from './views';

export interface Clock {
  /** Epoch milliseconds. The user can change this clock. */
  getTime(): number;
  /** Monotonic milliseconds. Stops during sleep and restarts with the process. */
  getUptime(): number;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceIdentity {
  /** A UUID that is stable for one installation. */
  id: string;
  /** The model name, shown in the list of a user's devices. */
  name: string;
  platform: 'ios' | 'android';
  isTablet: boolean;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

/** Everything the app needs from the phone. The entry point supplies it. */
export interface Device {
  clock: Clock;
  getIdentity(): Promise<DeviceIdentity>;
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
  /** Unencrypted. */
  storage: KeyValueStore;
  /** Keychain-backed, readable without a prompt. */
  secureStorage: KeyValueStore;
  biometrics: BiometricStore;
  alerts: AlertPresenter;
  /** Null unless the deployment supplies a push transport. */
  pushChannel: PushChannel | null;
  copyText(text: string): void;
  /** Reports the current state first, then each change. */
  onConnectivityChange(listener: (isConnected: boolean) => void): Unsubscribe;
  onLifecycleChange(listener: (state: LifecycleState) => void): Unsubscribe;
  /** Reports each `countersign://` link, including the one that launched the app. */
  onLinkOpened(listener: (link: string) => void): Unsubscribe;
  /** The redirect URI registered with each organization's identity provider. */
  ssoRedirectUri: string;
  SsoView: ComponentType<SsoViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
