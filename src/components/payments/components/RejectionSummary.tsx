import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../../domain';
import { Chip, Row } from '../../ui';
import type { DecisionInput } from '../hooks/useDecisionInput';
import { PayeeList } from './PayeeList';

interface RejectionSummaryProps {
  payments: Payment[];
  input: DecisionInput;
}

const COMMON_REASONS = [
  'wrongAmount',
  'wrongAccount',
  'duplicate',
  'missingInvoice',
  'suspectedFraud',
] as const;

export function RejectionSummary({
  payments,
  input,
}: RejectionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const reasons = COMMON_REASONS.map((key) => t(`decision.reason.${key}`));
  return (
    <>
      <Row role="radiogroup" aria-label={t('decision.commonReasons')}>
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={input.text === reason}
            onPress={() => input.setText(reason)}
          />
        ))}
      </Row>
      <PayeeList payments={payments} />
    </>
  );
}
