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
import { useAsyncTask, type AsyncTask } from '../../../hooks/useAsyncTask';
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
  task: AsyncTask;
  hasUnsavedChanges: boolean;
  /** Another device changed the draft that is being edited. */
  hasDraftChanged: boolean;
  /** Shows the stored draft. The form keeps what was typed. */
  reviewDraft(): void;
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
  const task = useAsyncTask();
  const { payment: storedDraft } = usePayment(openedDraft?.paymentId ?? null);
  const [savedPaymentId, setSavedPaymentId] = useState<string | null>(null);
  const [draft, setDraft] = useState(openedDraft);
  const isSaved = savedPaymentId !== null;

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
    hasUnsavedChanges: form.formState.isDirty && !isSaved,
    hasDraftChanged:
      !task.isBusy &&
      !isSaved &&
      (storedDraft?.version ?? 0) > (draft?.version ?? 0),
    reviewDraft() {
      if (storedDraft) {
        setDraft({ paymentId: storedDraft.id, version: storedDraft.version });
        navigation.push('PaymentDetail', { paymentId: storedDraft.id });
      }
    },
    saveForm: (mode) =>
      form.handleSubmit((validFields) =>
        task.runTask(() => sendFields(validFields, mode))
      )(),
  };
}
