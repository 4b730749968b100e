import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { AlertPermission, KeyValueStore } from '../services/device';

const PERMISSION_REQUESTED_KEY = 'device.alertPermissionRequested';
/** The Android API level that made POST_NOTIFICATIONS a runtime permission. */
const RUNTIME_PERMISSION_API_LEVEL = 33;

const PERMISSION_BY_STATUS: Record<AuthorizationStatus, AlertPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

export async function getAlertPermission(
  storage: KeyValueStore
): Promise<AlertPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  // Android reports DENIED both before the first request and after a refusal.
  if (
    authorizationStatus === AuthorizationStatus.DENIED &&
    Platform.OS === 'android' &&
    Platform.Version >= RUNTIME_PERMISSION_API_LEVEL &&
    (await storage.getItem(PERMISSION_REQUESTED_KEY)) === null
  ) {
    return 'undetermined';
  }
  return PERMISSION_BY_STATUS[authorizationStatus];
}

export async function requestAlertPermission(
  storage: KeyValueStore
): Promise<AlertPermission> {
  const { authorizationStatus } = await notifee.requestPermission();
  await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return PERMISSION_BY_STATUS[authorizationStatus];
}
