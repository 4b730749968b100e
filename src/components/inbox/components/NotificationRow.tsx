import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notification } from '../../../../domain';
import { useFormat } from '../../../i18n';
import { useDataStore } from '../../../stores/dataStore';
import { findPayment } from '../../../stores/paymentSelectors';
import { LinkRow, Pill } from '../../ui';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

/** The record names nobody. Behind the lock, the row can take the payee from the loaded lists. */
export function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { kind, paymentId, read, sentAt } = notification;
  const payeeName = useDataStore(
    (state) => paymentId && findPayment(state, paymentId)?.beneficiaryName
  );
  return (
    <LinkRow
      isCard
      title={t(`notifications.${kind}.title`)}
      description={`${payeeName ?? t(`notifications.${kind}.body`)}\n${formatDateTime(sentAt)}`}
      onPress={onPress}
    >
      {!read && <Pill tone="accent" label={t('inbox.unread')} />}
    </LinkRow>
  );
}
