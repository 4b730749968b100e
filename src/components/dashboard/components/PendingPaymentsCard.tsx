import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { dropOutdatedCopies } from '../../../stores/paymentSelectors';
import { formatListCount, PaymentRow, usePaymentList } from '../../payments';
import { AppText, Button, LoadingState } from '../../ui';
import { DashboardCard } from './DashboardCard';

const MAX_ROW_COUNT = 6;

/** The user's own work comes first, then what is waiting for colleagues. */
export function PendingPaymentsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const needsAction = usePaymentList('needsAction');
  const lists = [
    needsAction,
    usePaymentList('pending_authorization'),
    usePaymentList('authorized'),
  ];
  const isLoaded = lists.every((list) => list !== null);
  const payments = dropOutdatedCopies(
    lists.flatMap((list) => list?.payments ?? [])
  ).slice(0, MAX_ROW_COUNT);
  const queue = needsAction?.payments.map(({ id }) => id) ?? [];
  const [firstId] = queue;

  return (
    <DashboardCard
      title={t('dashboard.pendingPayments')}
      accessory={
        needsAction &&
        firstId !== undefined && (
          <Button
            variant="link"
            label={t('dashboard.reviewAll', {
              total: formatListCount(needsAction),
            })}
            onPress={() =>
              navigation.navigate('PaymentDetail', {
                paymentId: firstId,
                queue,
              })
            }
          />
        )
      }
    >
      {!isLoaded && <LoadingState isCompact />}
      {isLoaded && payments.length === 0 && (
        <AppText tone="quiet">{t('list.empty')}</AppText>
      )}
      {payments.map((payment) => (
        <PaymentRow
          key={payment.id}
          isRaised
          payment={payment}
          queue={queue.includes(payment.id) ? queue : undefined}
        />
      ))}
    </DashboardCard>
  );
}
