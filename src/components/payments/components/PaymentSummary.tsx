import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Payment } from '../../../../domain';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { spacing } from '../../../theme';
import { Amount, AppText, Row } from '../../ui';
import { useValueDateLabel } from '../hooks/useValueDateLabel';
import { PaymentPills } from './PaymentPills';

interface PaymentSummaryProps {
  payment: Payment;
  /** Whether a tablet may spread the fields over one full-width line. */
  canUseTableLayout?: boolean;
}

export const PaymentSummary = memo(function Summary({
  payment,
  canUseTableLayout,
}: PaymentSummaryProps): ReactElement {
  const valueDate = (
    <AppText variant="caption" tone="quiet">
      {useValueDateLabel(payment.valueDate).short}
    </AppText>
  );
  const name = (
    <AppText variant="strong" numberOfLines={2}>
      {payment.beneficiaryName}
    </AppText>
  );
  const reference = (
    <AppText variant="caption" tone="quiet">
      {payment.reference}
    </AppText>
  );
  const amount = <Amount amount={payment.amount} currency={payment.currency} />;

  if (useIsTablet() && canUseTableLayout) {
    return (
      <View style={styles.table}>
        <View style={styles.cell}>
          {name}
          {reference}
        </View>
        <View style={styles.cell}>
          <PaymentPills payment={payment} />
        </View>
        <View style={[styles.cell, styles.amountCell]}>
          {amount}
          {valueDate}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.cell}>
      <Row isSpread>
        {name}
        {amount}
      </Row>
      <Row isSpread>
        {reference}
        {valueDate}
      </Row>
      <PaymentPills payment={payment} />
    </View>
  );
});

const styles = StyleSheet.create({
  table: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  cell: { flex: 1, gap: spacing.xs },
  amountCell: { alignItems: 'flex-end' },
});
