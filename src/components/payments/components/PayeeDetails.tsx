import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../../domain';
import { formatAccountNumber } from '../../../i18n';
import { AppText, Card, DetailRow } from '../../ui';
import { useValueDateLabel } from '../hooks/useValueDateLabel';

interface PayeeDetailsProps {
  payment: Payment;
}

export function PayeeDetails({ payment }: PayeeDetailsProps): ReactElement {
  const { t } = useTranslation();
  const valueDate = useValueDateLabel(payment.valueDate).long;
  return (
    <Card variant="raised">
      <AppText variant="strong">{payment.beneficiaryName}</AppText>
      <AppText variant="detail">
        {formatAccountNumber(payment.beneficiaryAccount)}
      </AppText>
      {payment.reference !== '' && (
        <DetailRow label={t('payment.reference')} value={payment.reference} />
      )}
      <DetailRow label={t('payment.valueDate')} value={valueDate} />
    </Card>
  );
}
