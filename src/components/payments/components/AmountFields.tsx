import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseAmount, type PaymentFields } from '../../../../domain';
import { useFormat } from '../../../i18n';
import { CurrencyPicker, FormField, Row, SelectField } from '../../ui';
import { AmountWarnings } from './AmountWarnings';

interface AmountFieldsProps {
  form: UseFormReturn<PaymentFields>;
}

export function AmountFields({ form }: AmountFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { locale, formatMoney } = useFormat();
  const [text, currency, debitAccountId] = useWatch({
    control: form.control,
    name: ['amount', 'currency', 'debitAccountId'],
  });
  const [isPicking, setIsPicking] = useState(false);
  const parsedAmount = parseAmount(text, currency, locale);
  const money = parsedAmount.ok
    ? { amount: parsedAmount.value, currency }
    : undefined;

  function handleCurrencySelect(newCurrency: string): void {
    form.setValue('currency', newCurrency, { shouldDirty: true });
    if (text !== '') {
      void form.trigger('amount');
    }
  }

  return (
    <>
      <Row style={styles.row}>
        <View style={styles.amount}>
          <FormField
            control={form.control}
            name="amount"
            kind="amount"
            label={t('payment.amount')}
            hint={money && formatMoney(money)}
          />
        </View>
        <View style={styles.currency}>
          <SelectField
            label={t('payment.currency')}
            value={currency}
            onPress={() => setIsPicking(true)}
          />
        </View>
      </Row>
      {money && (
        <AmountWarnings money={money} debitAccountId={debitAccountId} />
      )}
      {isPicking && (
        <CurrencyPicker
          title={t('payment.currency')}
          selectedValue={currency}
          onSelect={handleCurrencySelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  amount: { flexGrow: 4, flexShrink: 1, flexBasis: 200 },
  currency: { flexGrow: 1 },
});
