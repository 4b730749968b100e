import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pickPaymentFields, type Payment } from '../../../../domain';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncTask } from '../../../hooks/useAsyncTask';
import { useCanAct } from '../../../hooks/useCanAct';
import { Button, ButtonRow, ConfirmSheet, ErrorNotice } from '../../ui';
import { useDraftRequests } from '../hooks/useDraftRequests';

interface DraftActionsProps {
  draft: Payment;
}

export function DraftActions({ draft }: DraftActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { savePayment, cancelDraft } = useDraftRequests();
  const { isBusy, error, runTask } = useAsyncTask();
  const [isCancelling, setIsCancelling] = useState(false);
  const isDisabled = !useCanAct() || isBusy;
  const content = {
    draft: { paymentId: draft.id, version: draft.version },
    fields: pickPaymentFields(draft),
  };

  return (
    <>
      <ErrorNotice code={error} />
      <ButtonRow>
        <Button
          variant="danger"
          label={t('form.cancelDraft')}
          isDisabled={isDisabled}
          onPress={() => setIsCancelling(true)}
        />
        <Button
          variant="secondary"
          label={t('actions.edit')}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('PaymentForm', content)}
        />
        <Button
          label={t('actions.submit')}
          isBusy={isBusy}
          isDisabled={isDisabled}
          onPress={() =>
            runTask(() => savePayment({ ...content, submit: true }))
          }
        />
      </ButtonRow>
      {isCancelling && (
        <ConfirmSheet
          title={t('form.cancelDraft')}
          message={t('form.cancelDraftWarning')}
          confirmLabel={t('actions.confirm')}
          onConfirm={() => runTask(() => cancelDraft(draft))}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
