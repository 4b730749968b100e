import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '../../../domain';
import { useCanAct } from '../../hooks/useCanAct';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import {
  BackHeader,
  Button,
  ButtonRow,
  Columns,
  DiscardGuard,
  ErrorNotice,
  FormField,
  Screen,
} from '../ui';
import { AmountFields } from './components/AmountFields';
import { DebitAccountField } from './components/DebitAccountField';
import { PayeeSuggestions } from './components/PayeeSuggestions';
import { ReviewPrompt } from './components/ReviewPrompt';
import { ValueDateField } from './components/ValueDateField';
import { usePaymentForm } from './hooks/usePaymentForm';

export function PaymentFormScreen({
  route,
}: ScreenProps<'PaymentForm'>): ReactElement {
  const { t } = useTranslation();
  const {
    form,
    task,
    hasUnsavedChanges,
    hasDraftChanged,
    reviewDraft,
    saveForm,
  } = usePaymentForm(route.params);
  const { control } = form;
  const isDisabled = !useCanAct() || task.isBusy;
  const isEditing = route.params.draft !== undefined;

  return (
    <Screen
      width="wide"
      header={
        <BackHeader
          title={isEditing ? t('form.editDraft') : t('form.newPayment')}
        />
      }
      footer={
        hasDraftChanged ? (
          <ReviewPrompt onReview={reviewDraft} />
        ) : (
          <>
            <ErrorNotice code={task.error} />
            <ButtonRow>
              <Button
                variant="secondary"
                label={t('form.saveDraft')}
                isDisabled={isDisabled}
                onPress={() => saveForm('draft')}
              />
              <Button
                label={t('actions.submit')}
                isBusy={task.isBusy}
                isDisabled={isDisabled}
                onPress={() => saveForm('submit')}
              />
            </ButtonRow>
          </>
        )
      }
    >
      <Columns
        gap={spacing.md}
        first={
          <>
            <DebitAccountField form={form} />
            <FormField
              control={control}
              name="beneficiaryName"
              kind="name"
              label={t('payment.beneficiaryName')}
              characterLimit={MAX_LENGTH.name}
            />
            <PayeeSuggestions form={form} />
            <FormField
              control={control}
              name="beneficiaryAccount"
              kind="code"
              label={t('payment.beneficiaryAccount')}
              characterLimit={MAX_LENGTH.accountNumber}
            />
            <FormField
              control={control}
              name="bankCode"
              kind="code"
              label={t('payment.bankCode')}
              hint={t('form.bankCodeHint')}
              characterLimit={MAX_LENGTH.bankCode}
            />
          </>
        }
        second={
          <>
            <AmountFields form={form} />
            <ValueDateField control={control} />
            <FormField
              control={control}
              name="reference"
              kind="identifier"
              label={t('payment.reference')}
              characterLimit={MAX_LENGTH.reference}
            />
            {!isEditing && (
              <Button
                variant="link"
                label={t('form.submitAndAdd')}
                isDisabled={isDisabled}
                onPress={() => saveForm('submitAndAdd')}
              />
            )}
          </>
        }
      />
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
