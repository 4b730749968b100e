import type { Notification } from '../../../domain';
import type { Unsubscribe } from './subscription';

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export interface DeviceAlert {
  /** Showing an alert replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** Translated name of the Android notification channel. */
  channelName: string;
  /** The `countersign://` link that a tap opens. */
  link: string;
}

/** The operating system's notification centre. */
export interface AlertPresenter {
  getPermission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  openSystemSettings(): Promise<void>;
  showAlert(alert: DeviceAlert): Promise<void>;
  clearAlerts(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  onAlertOpened(listener: (link: string) => void): Unsubscribe;
}

/** Identifies a notification record. It has no text: the app supplies the words. */
export type PushMessage = Pick<
  Notification,
  'id' | 'userId' | 'kind' | 'paymentId' | 'userRequestId'
>;

/** A deployment's push transport. */
export interface PushChannel {
  /** Routes messages addressed to `token` to this device. */
  register(token: string): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  permissionState(): Promise<AlertPermission>;
}
