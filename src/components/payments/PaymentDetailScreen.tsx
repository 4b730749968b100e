import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { BackHeader, MissingRecord } from '../ui';
import { PaymentDetail } from './components/PaymentDetail';
import { usePayment } from './hooks/usePayment';
import { useReviewQueue } from './hooks/useReviewQueue';

export function PaymentDetailScreen(
  props: ScreenProps<'PaymentDetail'>
): ReactElement {
  const { t } = useTranslation();
  const { payment, isNotFound } = usePayment(props.route.params.paymentId);
  const { positionLabel, showNextPayment } = useReviewQueue(props);
  const header = (
    <BackHeader title={t('payment.title')} caption={positionLabel} />
  );

  if (!payment) {
    return <MissingRecord header={header} isLoading={!isNotFound} />;
  }
  return (
    <PaymentDetail
      key={payment.id}
      header={header}
      payment={payment}
      onDecided={showNextPayment}
    />
  );
}
