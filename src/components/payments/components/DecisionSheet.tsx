import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../hooks/useMember';
import { useConnectionStore } from '../../../stores/connectionStore';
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
  const { included, changed, setAside, outcome, input } = flow;
  const isSending = useConnectionStore(
    (state) => state.requestStatus === 'sending'
  );
  const name = getDecisionName(action, request.payments, useMember().user);
  const isConfirming = !outcome && included.length > 0;

  return (
    <Sheet
      title={
        outcome
          ? t('decision.result')
          : t(`decision.title.${name}`, {
              count: included.length || changed.length,
            })
      }
      isClosable={!isSending}
      onClose={closeDecision}
      footer={
        <>
          {setAside.length > 0 && (
            <Notice
              tone="warning"
              message={t('decision.setAside', { count: setAside.length })}
            />
          )}
          <DecisionControls request={request} flow={flow} />
        </>
      }
    >
      {outcome && <BatchOutcome name={name} outcome={outcome} />}
      {!outcome && changed.length > 0 && <ChangedPayments payments={changed} />}
      {isConfirming && action === 'reject' && (
        <RejectionSummary payments={included} input={input} />
      )}
      {isConfirming && action !== 'reject' && (
        <ApprovalSummary payments={included} />
      )}
    </Sheet>
  );
}
