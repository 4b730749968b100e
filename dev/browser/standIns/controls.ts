import type {
  AlertPermission,
  BiometricKind,
  LifecycleState,
  Unsubscribe,
} from '../../../src/services/device';

interface StandInSettings {
  clockOffsetMs: number;
  biometricKind: BiometricKind | null;
  isBiometricPermissionRefused: boolean;
  alertPermission: AlertPermission;
  isKeychainBroken: boolean;
  /** The link of the alert whose tap starts the app on the next reload. */
  launchAlertLink: string | null;
}

interface DeviceEvents {
  lifecycle: LifecycleState;
  link: string;
  alertOpened: string;
}

const SETTINGS_KEY = 'standIn';
const DEFAULT_SETTINGS: StandInSettings = {
  clockOffsetMs: 0,
  biometricKind: 'faceId',
  isBiometricPermissionRefused: false,
  alertPermission: 'undetermined',
  isKeychainBroken: false,
  launchAlertLink: null,
};

const deviceEvents = new EventTarget();

export function getSettings(): StandInSettings {
  return {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(sessionStorage.getItem(SETTINGS_KEY) ?? '{}'),
  };
}

export function updateSettings(changes: Partial<StandInSettings>): void {
  sessionStorage.setItem(
    SETTINGS_KEY,
    JSON.stringify({ ...getSettings(), ...changes })
  );
}

export function emitEvent<Name extends keyof DeviceEvents>(
  name: Name,
  detail: DeviceEvents[Name]
): void {
  deviceEvents.dispatchEvent(new CustomEvent(name, { detail }));
}

export function subscribeToEvent<Name extends keyof DeviceEvents>(
  name: Name,
  listener: (detail: DeviceEvents[Name]) => void
): Unsubscribe {
  const handleEvent = (event: Event): void =>
    listener((event as CustomEvent).detail);
  deviceEvents.addEventListener(name, handleEvent);
  return () => deviceEvents.removeEventListener(name, handleEvent);
}

function advanceClock(durationMs: number): void {
  updateSettings({ clockOffsetMs: getSettings().clockOffsetMs + durationMs });
}

/** `window.standIn`, for the console and for browser tests. */
export const standInControls = { updateSettings, emitEvent, advanceClock };
