import { getDeviceTokenId, type Notification, type User } from '../../domain';
import { i18n } from '../i18n';
import { buildNotificationLink, INBOX_LINK } from '../navigation/links';
import { useDataStore } from '../stores/dataStore';
import { useSessionStore } from '../stores/sessionStore';
import { ignoreError } from './async';
import type {
  AlertPermission,
  Device,
  DeviceAlert,
  PushMessage,
} from './device';
import type { DatabaseService } from './firebase/DatabaseService';
import { generateRandomId } from './randomId';

/** A batch's notifications arrive within this time and share one alert. */
export const GROUPING_DELAY_MS = 700;

function buildAlert([message, ...otherMessages]: [
  PushMessage,
  ...PushMessage[],
]): DeviceAlert {
  const { id, kind } = message;
  const channelName = i18n.t('inbox.title');
  if (otherMessages.length > 0) {
    const body = i18n.t('inbox.groupBody', { total: otherMessages.length + 1 });
    return { id, channelName, title: channelName, body, link: INBOX_LINK };
  }
  return {
    id,
    channelName,
    title: i18n.t(`notifications.${kind}.title`),
    body: i18n.t(`notifications.${kind}.body`),
    link: buildNotificationLink(message),
  };
}

/** Raises one alert for each notification, whether the inbox or the push channel reports it first. */
export class AlertService {
  private readonly seenIds = new Set<string>();
  private queuedMessages: PushMessage[] = [];

  constructor(
    private readonly device: Device,
    private readonly database: DatabaseService
  ) {}

  startListening(): void {
    this.device.pushChannel?.onMessage((message) => this.queueMessage(message));
    useDataStore.subscribe(({ notifications }, previousState) => {
      if (notifications && notifications !== previousState.notifications) {
        this.handleInbox(notifications, previousState.notifications === null);
      }
    });
    useSessionStore.subscribe(({ phase }, previousState) => {
      if (
        phase !== previousState.phase &&
        (phase === 'signedOut' || phase === 'denied')
      ) {
        this.queuedMessages = [];
        this.seenIds.clear();
        this.device.alerts.clearAlerts().catch(ignoreError);
      }
    });
  }

  getPermission(): Promise<AlertPermission> {
    return (
      this.device.pushChannel?.permissionState() ??
      this.device.alerts.getPermission()
    );
  }

  /** Asks for permission if it was never asked, and registers this device for push. */
  async enableAlerts(user: User): Promise<void> {
    const { alerts, pushChannel, clock } = this.device;
    if ((await this.getPermission()) === 'undetermined') {
      await alerts.requestPermission();
    }
    if (!pushChannel) {
      return;
    }
    const { id: deviceId, platform } = await this.device.getIdentity();
    const pushToken = generateRandomId(this.device);
    await pushChannel.register(pushToken);
    await this.database.saveDeviceToken({
      id: getDeviceTokenId(user.id, deviceId),
      userId: user.id,
      pushToken,
      platform,
      lastSeen: clock.getTime(),
    });
  }

  private handleInbox(
    notifications: Notification[],
    isFirstLoad: boolean
  ): void {
    for (const notification of notifications) {
      if (isFirstLoad || notification.read) {
        this.seenIds.add(notification.id);
      } else {
        this.queueMessage(notification);
      }
    }
  }

  private queueMessage(message: PushMessage): void {
    const { phase, user } = useSessionStore.getState();
    if (
      phase !== 'entitled' ||
      message.userId !== user?.id ||
      this.seenIds.has(message.id)
    ) {
      return;
    }
    this.seenIds.add(message.id);
    if (!user.notificationsEnabled) {
      return;
    }
    if (this.queuedMessages.length === 0) {
      setTimeout(
        () => this.showQueuedMessages().catch(ignoreError),
        GROUPING_DELAY_MS
      );
    }
    this.queuedMessages.push(message);
  }

  private async showQueuedMessages(): Promise<void> {
    const [message, ...otherMessages] = this.queuedMessages;
    this.queuedMessages = [];
    if (message && (await this.getPermission()) === 'granted') {
      await this.device.alerts.showAlert(
        buildAlert([message, ...otherMessages])
      );
    }
  }
}
