import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { convertAmount, type Payment } from '../../../../domain';
import { useRates } from '../../../hooks/useRates';
import { useReportingCurrency } from '../../../hooks/useReportingCurrency';
import { useFormat } from '../../../i18n';
import { spacing } from '../../../theme';
import { AppText, LargeAmount } from '../../ui';
import { StatusPill } from './StatusPill';

interface PaymentHeroProps {
  payment: Payment;
}

export function PaymentHero({ payment }: PaymentHeroProps): ReactElement {
  const { formatMoney } = useFormat();
  const currency = useReportingCurrency();
  const amount = convertAmount(payment, currency, useRates());
  return (
    <View style={styles.hero}>
      <AppText variant="strong" isCentered selectable>
        {payment.beneficiaryName}
      </AppText>
      <LargeAmount
        amount={payment.amount}
        currency={payment.currency}
        isCentered
      />
      {amount !== null && currency !== payment.currency && (
        <AppText variant="caption" tone="quiet">
          ≈ {formatMoney({ amount, currency })}
        </AppText>
      )}
      <StatusPill status={payment.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs },
});
