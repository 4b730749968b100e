import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Payment } from '../../../../domain';
import { useMember } from '../../../hooks/useMember';
import { spacing } from '../../../theme';
import { cardStyles, SelectionMark, Touchable } from '../../ui';
import { hasAnyDecision } from '../utils/decisions';
import { PaymentSummary } from './PaymentSummary';

interface SelectablePaymentRowProps {
  payment: Payment;
  isSelected: boolean;
  onToggle: (paymentId: string) => void;
}

export const SelectablePaymentRow = memo(function SelectableRow({
  payment,
  isSelected,
  onToggle,
}: SelectablePaymentRowProps): ReactElement {
  const { user } = useMember();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={!hasAnyDecision(user, payment)}
      onPress={() => onToggle(payment.id)}
      style={[cardStyles.plain, styles.row]}
    >
      <SelectionMark isChecked={isSelected} />
      <PaymentSummary payment={payment} canUseTableLayout />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
