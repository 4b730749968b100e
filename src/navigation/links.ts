import { documentIdSchema, type Notification } from '../../domain';

export type LinkTarget =
  | { name: 'PaymentDetail'; params: { paymentId: string } }
  | { name: 'UserRequest'; params: { userRequestId: string } }
  | { name: 'Inbox'; params?: undefined };

export const LINK_PREFIX = 'countersign://';

export const INBOX_LINK = `${LINK_PREFIX}inbox`;

export function buildNotificationLink({
  paymentId,
  userRequestId,
}: Pick<Notification, 'paymentId' | 'userRequestId'>): string {
  return paymentId
    ? `${LINK_PREFIX}payments/${paymentId}`
    : `${LINK_PREFIX}requests/${userRequestId}`;
}

/** Any app can send a link, so a link only ever opens a screen. */
export function parseLink(link: string): LinkTarget | null {
  if (link === INBOX_LINK) {
    return { name: 'Inbox' };
  }
  const [section, id = '', ...extraSegments] = link
    .slice(LINK_PREFIX.length)
    .split('/');
  if (
    !link.startsWith(LINK_PREFIX) ||
    extraSegments.length > 0 ||
    !documentIdSchema.safeParse(id).success
  ) {
    return null;
  }
  if (section === 'payments') {
    return { name: 'PaymentDetail', params: { paymentId: id } };
  }
  return section === 'requests'
    ? { name: 'UserRequest', params: { userRequestId: id } }
    : null;
}
