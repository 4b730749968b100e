import type { ReactElement } from 'react';
import { canActOnPayment, hasRole, type Payment } from '../../../../domain';
import { useMember } from '../../../hooks/useMember';
import { Card, Columns, Screen } from '../../ui';
import { useReviewedPayment } from '../hooks/useReviewedPayment';
import { hasAnyDecision } from '../utils/decisions';
import { CopyToDraftButton } from './CopyToDraftButton';
import { DecisionButtons } from './DecisionButtons';
import { DenialNotice } from './DenialNotice';
import { DraftActions } from './DraftActions';
import { EarlierPayments } from './EarlierPayments';
import { PaymentFacts } from './PaymentFacts';
import { PaymentHero } from './PaymentHero';
import { PaymentWarnings } from './PaymentWarnings';
import { ReviewPrompt } from './ReviewPrompt';
import { RiskBanner } from './RiskBanner';
import { Trail } from './Trail';

interface PaymentDetailProps {
  header: ReactElement;
  payment: Payment;
  onDecided: () => void;
}

export function PaymentDetail({
  header,
  payment,
  onDecided,
}: PaymentDetailProps): ReactElement {
  const { user } = useMember();
  const { hasChanged, markReviewed } = useReviewedPayment(payment);

  function renderFooter(): ReactElement | null {
    if (hasChanged) {
      return <ReviewPrompt onReview={markReviewed} />;
    }
    if (canActOnPayment(user, payment, 'edit')) {
      return <DraftActions draft={payment} />;
    }
    if (payment.status === 'rejected' && hasRole(user, 'initiator')) {
      return <CopyToDraftButton payment={payment} />;
    }
    return hasAnyDecision(user, payment) ? (
      <DecisionButtons
        payments={[payment]}
        onDecided={onDecided}
        onReview={markReviewed}
      />
    ) : null;
  }

  return (
    <Screen width="wide" header={header} footer={renderFooter()}>
      <Columns
        first={
          <>
            <Card variant="large">
              <PaymentHero payment={payment} />
            </Card>
            <RiskBanner payment={payment} />
            <PaymentWarnings payments={[payment]} />
            <DenialNotice payment={payment} />
            <PaymentFacts payment={payment} />
          </>
        }
        second={
          <>
            <Trail payment={payment} />
            <EarlierPayments payment={payment} />
          </>
        }
      />
    </Screen>
  );
}
