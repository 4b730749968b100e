import { existsSync } from 'node:fs';
import { createMemoryStorage } from './support/memoryStorage';
import { resolveProjectPath } from './support/projectFiles';

const ALERT = {
  id: 'alert-1',
  title: 'Payment to authorize',
  body: 'A payment needs your authorization.',
  channelName: 'Benachrichtigungen',
  link: 'countersign://payments/payment-1',
};

/** Loads the real Notifee, which validates options for the platform that it reads at import. */
function loadPresenter(platform) {
  jest.resetModules();
  const { Linking, NativeModules, Platform } = require('react-native');
  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotifications: jest.fn().mockResolvedValue(),
    createChannel: jest.fn().mockResolvedValue(),
    displayNotification: jest.fn().mockResolvedValue(),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    openNotificationSettings: jest.fn().mockResolvedValue(),
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  const {
    createAlertPresenter,
  } = require('../../../src/native/alertPresenter');
  return {
    presenter: createAlertPresenter(createMemoryStorage()),
    nativeModule,
    Linking,
  };
}

async function showAlert(platform) {
  const { presenter, nativeModule } = loadPresenter(platform);
  await presenter.showAlert(ALERT);
  return {
    channel: nativeModule.createChannel.mock.lastCall?.[0],
    notification: nativeModule.displayNotification.mock.lastCall[0],
  };
}

test.each(['android', 'ios'])(
  '%s displays the alert with its link',
  async (platform) => {
    const { notification } = await showAlert(platform);
    expect(notification).toMatchObject({
      id: ALERT.id,
      title: ALERT.title,
      body: ALERT.body,
      data: { link: ALERT.link },
    });
  }
);

test('Android posts to a channel with the translated name', async () => {
  const { channel, notification } = await showAlert('android');
  expect(channel).toMatchObject({
    id: notification.android.channelId,
    name: ALERT.channelName,
  });
});

test('a press launches the default Android activity', async () => {
  const { notification } = await showAlert('android');
  expect(notification.android.pressAction.launchActivity).toBe('default');
});

test('the Android icon names an existing drawable', async () => {
  const { notification } = await showAlert('android');
  const iconPath = `android/app/src/main/res/drawable/${notification.android.smallIcon}.xml`;
  expect(existsSync(resolveProjectPath(iconPath))).toBe(true);
});

test('clearAlerts cancels all notifications', async () => {
  const { presenter, nativeModule } = loadPresenter('android');
  await presenter.clearAlerts();
  expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
});

test('Android opens the notification settings through Notifee', async () => {
  const { presenter, nativeModule } = loadPresenter('android');
  await presenter.openSystemSettings();
  expect(nativeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
});

test('iOS opens the app settings through Linking', async () => {
  const { presenter, Linking } = loadPresenter('ios');
  await presenter.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
