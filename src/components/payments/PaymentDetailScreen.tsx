import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../hooks/useMember';
import type { ScreenProps } from '../../navigation/types';
import { useDataStore } from '../../stores/dataStore';
import { listNeedsAction } from '../../stores/paymentSelectors';
import { BackHeader, MissingRecord } from '../ui';
import { PaymentDetail } from './components/PaymentDetail';
import { usePayment } from './hooks/usePayment';

export function PaymentDetailScreen({
  route,
  navigation,
}: ScreenProps<'PaymentDetail'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useMember();
  const { paymentId, queue } = route.params;
  const { payment, isNotFound } = usePayment(paymentId);
  const position = (queue?.indexOf(paymentId) ?? 0) + 1;
  const header = (
    <BackHeader
      title={t('payment.title')}
      caption={
        queue && t('payment.queuePosition', { position, total: queue.length })
      }
    />
  );

  /** Skips payments that colleagues have decided in the meantime. */
  function handleDecided(): void {
    if (!queue || !navigation.isFocused()) {
      return;
    }
    const waiting =
      listNeedsAction(useDataStore.getState().windows, user)?.payments ?? [];
    const nextId = queue
      .slice(position)
      .find((queuedId) => waiting.some(({ id }) => id === queuedId));
    if (nextId) {
      navigation.setParams({ paymentId: nextId });
    } else {
      navigation.goBack();
    }
  }

  if (!payment) {
    return <MissingRecord header={header} isLoading={!isNotFound} />;
  }
  return (
    <PaymentDetail
      key={payment.id}
      header={header}
      payment={payment}
      onDecided={handleDecided}
    />
  );
}
