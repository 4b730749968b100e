import notifee, {
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type {
  AlertPresenter,
  DeviceAlert,
  KeyValueStore,
} from '../services/device';
import { getAlertPermission, requestAlertPermission } from './alertPermission';
import { createPressData, registerPressHandlers } from './alertPresses';

const CHANNEL_ID = 'alerts';

async function showAlert(alert: DeviceAlert): Promise<void> {
  // Creating an existing channel updates its name to the current language.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: alert.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: alert.id,
    title: alert.title,
    body: alert.body,
    data: createPressData(alert.link),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PRIVATE,
      // Without this action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

function openSystemSettings(): Promise<void> {
  // Notifee's openNotificationSettings is a no-op on iOS.
  return Platform.OS === 'ios'
    ? Linking.openSettings()
    : notifee.openNotificationSettings();
}

export function createAlertPresenter(storage: KeyValueStore): AlertPresenter {
  return {
    getPermission: () => getAlertPermission(storage),
    requestPermission: () => requestAlertPermission(storage),
    openSystemSettings,
    showAlert,
    clearAlerts: () => notifee.cancelAllNotifications(),
    onAlertOpened: registerPressHandlers(),
  };
}
