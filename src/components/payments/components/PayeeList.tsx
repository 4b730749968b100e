import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasRiskSignal, type Payment } from '../../../../domain';
import { useMember } from '../../../hooks/useMember';
import { maskAccountNumber } from '../../../i18n';
import { AppText, Card } from '../../ui';
import { hasValueDatePassed } from '../utils/valueDate';
import { PayeeLine } from './PayeeLine';

interface PayeeListProps {
  payments: Payment[];
}

export function PayeeList({ payments }: PayeeListProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useMember();
  return (
    <Card variant="raised">
      {payments.map((payment) => (
        <PayeeLine key={payment.id} payment={payment}>
          <AppText variant="caption" tone="quiet">
            {maskAccountNumber(payment.beneficiaryAccount)}
            {hasRiskSignal(payment, 'first_payment') &&
              ` · ${t('decision.firstPayment')}`}
            {hasValueDatePassed(payment, today) &&
              ` · ${t('list.valueDatePassed')}`}
          </AppText>
        </PayeeLine>
      ))}
    </Card>
  );
}
