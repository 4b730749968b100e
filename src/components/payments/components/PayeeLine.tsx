import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Payment } from '../../../../domain';
import { spacing } from '../../../theme';
import { Amount, AppText, Row } from '../../ui';

interface PayeeLineProps {
  payment: Payment;
  children: ReactNode;
}

export function PayeeLine({ payment, children }: PayeeLineProps): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Row isSpread>
        <AppText>{payment.beneficiaryName}</AppText>
        <Amount amount={payment.amount} currency={payment.currency} />
      </Row>
      <Row>{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: 2, paddingVertical: spacing.xs },
});
