import { useEffect, useState } from 'react';
import {
  useForm,
  type ResolverResult,
  type UseFormReturn,
} from 'react-hook-form';
import {
  validatePaymentFields,
  type PaymentFields,
  type PlainDate,
} from '../../../../domain';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../hooks/useAsyncAction';
import { useMainAccount } from '../../../hooks/useMainAccount';
import { useMember } from '../../../hooks/useMember';
import { toResolverError } from '../../../hooks/useSchemaForm';
import { useFormat } from '../../../i18n';
import type { RootStackParamList } from '../../../navigation/types';
import { useDraftRequests } from './useDraftRequests';
import { usePayment } from './usePayment';

export type SaveMode = 'draft' | 'submit' | 'submitAndAdd';

interface PaymentForm {
  form: UseFormReturn<PaymentFields>;
  task: AsyncAction;
  hasUnsavedChanges: boolean;
  saveForm(mode: SaveMode): void;
}

function resolveFields(
  entry: PaymentFields,
  today: PlainDate,
  locale: string
): ResolverResult<PaymentFields> {
  const result = validatePaymentFields(entry, today, locale);
  return result.ok
    ? { values: result.value, errors: {} }
    : toResolverError(Object.entries(result.errors));
}

export function usePaymentForm({
  draft: openedDraft,
  fields,
}: RootStackParamList['PaymentForm']): PaymentForm {
  const navigation = useAppNavigation();
  const { organization, today } = useMember();
  const { locale, formatAmount } = useFormat();
  const mainAccount = useMainAccount();
  const { savePayment } = useDraftRequests();
  const task = useAsyncAction();
  const { payment: storedDraft } = usePayment(openedDraft?.paymentId ?? null);
  const [savedPaymentId, setSavedPaymentId] = useState<string | null>(null);
  // Once the user has been told of a conflict, saving again replaces the newer version.
  const draft =
    task.error === 'version_conflict' && storedDraft
      ? { paymentId: storedDraft.id, version: storedDraft.version }
      : openedDraft;

  const emptyFields: PaymentFields = {
    debitAccountId: mainAccount?.id ?? '',
    beneficiaryName: '',
    beneficiaryAccount: '',
    bankCode: '',
    amount: '',
    currency: mainAccount?.currency ?? organization.reportingCurrency,
    valueDate: today,
    reference: '',
  };
  const form = useForm<PaymentFields>({
    mode: 'onTouched',
    defaultValues: fields
      ? { ...fields, amount: formatAmount(fields.amount, fields.currency) }
      : emptyFields,
    resolver: (entry) => resolveFields(entry, today, locale),
  });

  // An effect, so that the discard prompt is already off when the screen closes.
  useEffect(() => {
    if (savedPaymentId && openedDraft) {
      navigation.goBack();
    } else if (savedPaymentId) {
      navigation.replace('PaymentDetail', { paymentId: savedPaymentId });
    }
  }, [navigation, openedDraft, savedPaymentId]);

  async function sendFields(
    validFields: PaymentFields,
    mode: SaveMode
  ): Promise<void> {
    const payment = await savePayment({
      draft: draft ?? null,
      fields: validFields,
      submit: mode !== 'draft',
    });
    if (mode === 'submitAndAdd') {
      const { debitAccountId, currency, valueDate } = validFields;
      form.reset({ ...emptyFields, debitAccountId, currency, valueDate });
    } else {
      setSavedPaymentId(payment.id);
    }
  }

  return {
    form,
    task,
    hasUnsavedChanges: form.formState.isDirty && savedPaymentId === null,
    saveForm: (mode) =>
      form.handleSubmit((validFields) =>
        task.runTask(() => sendFields(validFields, mode))
      )(),
  };
}
