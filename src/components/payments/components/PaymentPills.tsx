import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentRisk, type Payment } from '../../../../domain';
import { useMember } from '../../../hooks/useMember';
import { Pill, Row } from '../../ui';
import { hasValueDatePassed } from '../utils/valueDate';
import { StatusPill } from './StatusPill';

interface PaymentPillsProps {
  payment: Payment;
}

export function PaymentPills({ payment }: PaymentPillsProps): ReactElement {
  const { t } = useTranslation();
  const { organization, today } = useMember();

  function getProgressLabel(): string | undefined {
    if (payment.status === 'pending_authorization') {
      return t('list.progress', {
        done: payment.authorizedBy.length,
        total: payment.requiredAuthorizations,
      });
    }
    return payment.status === 'authorized'
      ? t('list.readyToRelease')
      : undefined;
  }

  return (
    <Row>
      <StatusPill status={payment.status} label={getProgressLabel()} />
      {getCurrentRisk(payment, organization.roster).riskFlag && (
        <Pill tone="warning" icon={TriangleAlert} label={t('risk.high')} />
      )}
      {hasValueDatePassed(payment, today) && (
        <Pill tone="warning" icon={Clock} label={t('list.valueDatePassed')} />
      )}
    </Row>
  );
}
