import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  closeDecision,
  type DecisionRequest,
} from '../../../stores/decisionStore';
import { IdentityCheck } from '../../access';
import { Button, Field, SubmitButton } from '../../ui';
import type { DecisionFlow } from '../hooks/useDecision';

interface DecisionControlsProps {
  request: DecisionRequest;
  flow: DecisionFlow;
}

export function DecisionControls({
  request,
  flow,
}: DecisionControlsProps): ReactElement {
  const { t } = useTranslation();
  const {
    includedPayments,
    changedPayments,
    deferredPayments,
    outcome,
    input,
    task,
    sendDecision,
  } = flow;
  const fieldProps = {
    value: input.text,
    error: input.error,
    onChangeText: input.setText,
  };

  function handleReview(): void {
    closeDecision();
    if (changedPayments[0]) {
      request.onReview(changedPayments[0].id);
    }
  }

  async function handleReject(): Promise<void> {
    if (await input.validateText()) {
      await task.runTask(sendDecision);
    }
  }

  if (outcome) {
    return deferredPayments.length > 0 ? (
      <Button label={t('actions.review')} onPress={flow.reviewNextFlagged} />
    ) : (
      <Button label={t('common.done')} onPress={closeDecision} />
    );
  }
  if (includedPayments.length === 0) {
    return <Button label={t('actions.review')} onPress={handleReview} />;
  }
  if (request.action === 'reject') {
    return (
      <>
        <Field {...fieldProps} multiline label={t('common.reason')} />
        <SubmitButton
          label={t('actions.confirm')}
          task={task}
          onPress={handleReject}
        />
      </>
    );
  }
  return (
    <>
      {input.kind === 'amount' && (
        <Field {...fieldProps} kind="amount" label={t('decision.typeAmount')} />
      )}
      <IdentityCheck
        purpose={request.action}
        task={task}
        onValidate={input.validateText}
        onCredential={sendDecision}
      />
    </>
  );
}
