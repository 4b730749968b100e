import type { Timestamp } from '../dates';

export type NotificationKind =
  'needs_authorization' | 'needs_release' | 'rejected' | 'user_request';

export interface Notification {
  id: string;
  userId: string;
  paymentId: string | null;
  userRequestId: string | null;
  kind: NotificationKind;
  title: string;
  body: string;
  read: boolean;
  sentAt: Timestamp;
}

export interface DeviceToken {
  /** `<uid>_<deviceId>`. */
  id: string;
  userId: string;
  pushToken: string;
  platform: 'ios' | 'android';
  lastSeen: Timestamp;
}

export function getDeviceTokenId(uid: string, deviceId: string): string {
  return `${uid}_${deviceId}`;
}
