import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canActOnPayment, type Payment } from '../../../../domain';
import { useCanAct } from '../../../hooks/useCanAct';
import { useMember } from '../../../hooks/useMember';
import {
  openDecision,
  type DecisionRequest,
} from '../../../stores/decisionStore';
import { Button, ButtonRow } from '../../ui';
import { getDecisionName } from '../utils/decisions';

interface DecisionButtonsProps extends Pick<
  DecisionRequest,
  'onDecided' | 'onReview'
> {
  payments: Payment[];
  hasCounts?: boolean;
}

const BUTTON_ORDER = ['reject', 'release', 'authorize'] as const;

/** One button for each decision that the user may take, on the payments that it applies to. */
export function DecisionButtons({
  payments,
  hasCounts,
  onDecided,
  onReview,
}: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useMember();
  const canAct = useCanAct();
  const groups = BUTTON_ORDER.map((action) => ({
    action,
    payments: payments.filter((payment) =>
      canActOnPayment(user, payment, action)
    ),
  })).filter((group) => group.payments.length > 0);

  return (
    <ButtonRow>
      {groups.map((group) => {
        const label = t(
          `actions.${getDecisionName(group.action, group.payments, user)}`
        );
        return (
          <Button
            key={group.action}
            label={hasCounts ? `${label} (${group.payments.length})` : label}
            variant={group.action === 'reject' ? 'danger' : 'primary'}
            isDisabled={!canAct}
            onPress={() => openDecision({ ...group, onDecided, onReview })}
          />
        );
      })}
    </ButtonRow>
  );
}
