import { useTranslation } from 'react-i18next';
import type { OperationInput, Payment } from '../../../../domain';
import { useServices } from '../../../hooks/useServices';
import { storeRepliedPayments } from '../../../stores/dataStore';
import { showToast } from '../../../stores/uiStore';

interface DraftRequests {
  savePayment(
    input: Omit<OperationInput<'savePayment'>, 'requestId'>
  ): Promise<Payment>;
  cancelDraft(draft: Payment): Promise<void>;
}

export function useDraftRequests(): DraftRequests {
  const { t } = useTranslation();
  const { requests } = useServices();
  return {
    async savePayment(input) {
      const { payment } = await requests.sendRequest('savePayment', input);
      storeRepliedPayments([{ payment, isOwnChange: true }]);
      showToast(input.submit ? t('form.submitted') : t('form.draftSaved'));
      return payment;
    },
    async cancelDraft({ id: paymentId, version }) {
      const { payment } = await requests.sendRequest('cancelPayment', {
        paymentId,
        version,
      });
      storeRepliedPayments([{ payment, isOwnChange: true }]);
      showToast(t('form.draftCancelled'));
    },
  };
}
