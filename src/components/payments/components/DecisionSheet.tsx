import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../hooks/useMember';
import {
  closeDecision,
  type DecisionRequest,
} from '../../../stores/decisionStore';
import { Notice, Sheet } from '../../ui';
import { useDecision } from '../hooks/useDecision';
import { getDecisionName } from '../utils/decisions';
import { ApprovalSummary } from './ApprovalSummary';
import { BatchOutcome } from './BatchOutcome';
import { ChangedPayments } from './ChangedPayments';
import { DecisionControls } from './DecisionControls';
import { RejectionSummary } from './RejectionSummary';

interface DecisionSheetProps {
  request: DecisionRequest;
}

/** Every step shares one sheet: iOS cannot present a modal while it dismisses another. */
export function DecisionSheet({ request }: DecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { action } = request;
  const flow = useDecision(request);
  const {
    includedPayments,
    changedPayments,
    deferredPayments,
    outcome,
    input,
    task,
  } = flow;
  const [isMinimized, setIsMinimized] = useState(false);
  const name = getDecisionName(action, request.payments, useMember().user);
  const isConfirming = !outcome && includedPayments.length > 0;

  // A sheet closed while its outcome is unknown comes back with the result.
  if (isMinimized && !task.isBusy) {
    setIsMinimized(false);
  }

  return (
    <Sheet
      title={
        outcome
          ? t('decision.result')
          : t(`decision.title.${name}`, {
              count: includedPayments.length || changedPayments.length,
            })
      }
      isOpen={!isMinimized}
      isBusy={task.isBusy}
      onClose={task.isBusy ? () => setIsMinimized(true) : closeDecision}
      footer={
        <>
          {deferredPayments.length > 0 && (
            <Notice
              tone="warning"
              message={t('decision.setAside', {
                count: deferredPayments.length,
              })}
            />
          )}
          <DecisionControls request={request} flow={flow} />
        </>
      }
    >
      {outcome && <BatchOutcome name={name} outcome={outcome} />}
      {!outcome && changedPayments.length > 0 && (
        <ChangedPayments payments={changedPayments} />
      )}
      {isConfirming && action === 'reject' && (
        <RejectionSummary payments={includedPayments} input={input} />
      )}
      {isConfirming && action !== 'reject' && (
        <ApprovalSummary payments={includedPayments} />
      )}
    </Sheet>
  );
}
