import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getNextApproval,
  getPaymentDenial,
  type Payment,
} from '../../../../domain';
import { useMember } from '../../../hooks/useMember';
import { Notice } from '../../ui';

interface DenialNoticeProps {
  payment: Payment;
}

/** Says why the user cannot take the payment's next step. */
export function DenialNotice({
  payment,
}: DenialNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useMember();
  const nextAction =
    payment.status === 'draft' ? 'submit' : getNextApproval(payment);
  const denial = nextAction && getPaymentDenial(user, payment, nextAction);
  if (!nextAction || !denial) {
    return null;
  }
  return (
    <Notice
      tone="quiet"
      message={
        denial === 'missing_role'
          ? t(`payment.roleNeeded.${nextAction}`)
          : t(`errors.${denial}`)
      }
    />
  );
}
