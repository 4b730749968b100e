import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  canActOnPayment,
  hasEnoughApprovers,
  isLastPossibleReleaser,
  isTransitionAllowed,
  type Payment,
} from '../../../../domain';
import { useMember } from '../../../hooks/useMember';
import { Notice } from '../../ui';
import { hasValueDatePassed } from '../utils/valueDate';

interface PaymentWarningsProps {
  payments: Payment[];
}

export function PaymentWarnings({
  payments,
}: PaymentWarningsProps): ReactElement {
  const { t } = useTranslation();
  const { user, organization, today } = useMember();
  const { roster } = organization;
  const openPayments = payments.filter(({ status }) =>
    isTransitionAllowed(status, 'reject')
  );

  function renderWarning(
    message: string,
    appliesTo: (payment: Payment) => boolean
  ): ReactElement | null {
    const count = openPayments.filter(appliesTo).length;
    const title =
      payments.length > 1 ? t('warnings.paymentCount', { count }) : undefined;
    return count > 0 ? (
      <Notice tone="warning" title={title} message={message} />
    ) : null;
  }

  return (
    <>
      {renderWarning(t('warnings.valueDatePassed'), (payment) =>
        hasValueDatePassed(payment, today)
      )}
      {renderWarning(
        t('warnings.notEnoughApprovers'),
        (payment) => !hasEnoughApprovers(payment, roster)
      )}
      {renderWarning(
        t('warnings.lastReleaser'),
        (payment) =>
          canActOnPayment(user, payment, 'authorize') &&
          isLastPossibleReleaser(user.id, payment, roster)
      )}
    </>
  );
}
