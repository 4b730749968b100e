import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Payment } from '../../../../domain';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { cardStyles, Touchable } from '../../ui';
import { PaymentSummary } from './PaymentSummary';

interface PaymentRowProps {
  payment: Payment;
  queue?: string[];
  isRaised?: boolean;
}

/** A row that opens the payment's detail and has no gestures. */
export function PaymentRow({
  payment,
  queue,
  isRaised,
}: PaymentRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('PaymentDetail', { paymentId: payment.id, queue })
      }
      style={[cardStyles.plain, isRaised && cardStyles.raised, styles.row]}
    >
      <PaymentSummary payment={payment} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
