import { useState, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Account, PaymentFields } from '../../../../domain';
import { formatAccountLabel, useFormat } from '../../../i18n';
import { useDataStore } from '../../../stores/dataStore';
import { Notice, PickerSheet, SelectField } from '../../ui';

interface DebitAccountFieldProps {
  form: UseFormReturn<PaymentFields>;
}

export function DebitAccountField({
  form,
}: DebitAccountFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'debitAccountId',
  });
  const accounts = useDataStore((state) => state.accounts) ?? [];
  const [isPicking, setIsPicking] = useState(false);
  const selectedAccount = accounts.find(({ id }) => id === field.value);

  function describeBalance({
    availableBalance: amount,
    currency,
  }: Account): string {
    return amount === null
      ? t('balances.notReported')
      : t('balances.availableValue', {
          amount: formatMoney({ amount, currency }),
        });
  }

  function handleSelect(accountId: string): void {
    field.onChange(accountId);
    const currency = accounts.find(({ id }) => id === accountId)?.currency;
    // Once an amount is typed, another currency would change its meaning.
    if (currency && form.getValues('amount') === '') {
      form.setValue('currency', currency);
    }
  }

  if (accounts.length === 0) {
    return <Notice tone="warning" message={t('balances.empty')} />;
  }
  return (
    <>
      <SelectField
        label={t('payment.debitAccount')}
        value={selectedAccount ? formatAccountLabel(selectedAccount) : ''}
        hint={selectedAccount && describeBalance(selectedAccount)}
        error={fieldState.error && t('fieldErrors.required')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerSheet
          title={t('payment.debitAccount')}
          options={accounts.map((account) => ({
            value: account.id,
            label: formatAccountLabel(account),
            description: describeBalance(account),
          }))}
          selectedValue={field.value}
          onSelect={handleSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
