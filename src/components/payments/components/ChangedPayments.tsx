import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../../domain';
import { Card, Notice } from '../../ui';
import { PayeeLine } from './PayeeLine';
import { PaymentPills } from './PaymentPills';

interface ChangedPaymentsProps {
  payments: Payment[];
}

export function ChangedPayments({
  payments,
}: ChangedPaymentsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="warning"
        message={
          payments.length === 1
            ? t('errors.version_conflict')
            : t('decision.severalChanged')
        }
      />
      <Card variant="raised">
        {payments.map((payment) => (
          <PayeeLine key={payment.id} payment={payment}>
            <PaymentPills payment={payment} />
          </PayeeLine>
        ))}
      </Card>
    </>
  );
}
