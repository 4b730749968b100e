export type {
  AlertPermission,
  AlertPresenter,
  DeviceAlert,
  PushChannel,
  PushMessage,
} from './alerts';
export { BiometricError } from './biometrics';
export type {
  BiometricErrorCode,
  BiometricKind,
  BiometricPrompt,
  BiometricStore,
} from './biometrics';
export type {
  Clock,
  Device,
  DeviceIdentity,
  KeyValueStore,
  LifecycleState,
} from './device';
export type { Unsubscribe } from './subscription';
export type { DatePickerProps, SsoViewProps } from './views';
