import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {
  canActOnPayment,
  getAvailableApproval,
  type Decision,
  type Payment,
} from '../../../../domain';
import { useCanAct } from '../../../hooks/useCanAct';
import { useMember } from '../../../hooks/useMember';
import { openDecision } from '../../../stores/decisionStore';
import { radii, spacing } from '../../../theme';
import { cardStyles, SelectionMark } from '../../ui';
import { isSelectable } from '../hooks/useSelection';
import { getDecisionName } from '../utils/decisionName';
import { PaymentSummary } from './PaymentSummary';
import { SwipeAction } from './SwipeAction';

interface SwipeablePaymentRowProps {
  payment: Payment;
  isSelecting: boolean;
  isSelected: boolean;
  onOpen: (paymentId: string) => void;
  onToggle: (paymentId: string) => void;
  onTouchChange: (source: 'swipe', isTouching: boolean) => void;
}

// Uses gesture-handler's Pressable, because a swipe also fires React Native's.
export const SwipeablePaymentRow = memo(function PaymentListRow({
  payment,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
  onTouchChange,
}: SwipeablePaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useMember();
  const canAct = useCanAct();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const canSwipe = canAct && !isSelecting;
  const approval = canSwipe ? getAvailableApproval(user, payment) : null;
  const rejection =
    canSwipe && canActOnPayment(user, payment, 'reject') ? 'reject' : null;
  const decisions = [approval, rejection].filter(
    (action): action is Decision => action !== null
  );
  const canSelect = isSelectable(user, payment);
  const isCheckbox = isSelecting && canSelect;

  // A row that unmounts during its closing animation never reports the close.
  useEffect(() => () => onTouchChange('swipe', false), [onTouchChange]);

  function startDecision(action: Decision | null | undefined): void {
    if (action) {
      openDecision({ action, payments: [payment], onReview: onOpen });
    }
  }

  function handleSwipe(direction: SwipeDirection): void {
    swipeableRef.current?.close();
    startDecision(direction === SwipeDirection.RIGHT ? approval : rejection);
  }

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    startDecision(
      decisions.find((action) => action === nativeEvent.actionName)
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={decisions.length > 0}
      overshootLeft={false}
      overshootRight={false}
      containerStyle={styles.container}
      renderLeftActions={() => approval && <SwipeAction name={approval} />}
      renderRightActions={() =>
        rejection && (
          <SwipeAction name={getDecisionName(rejection, [payment], user)} />
        )
      }
      onSwipeableOpenStartDrag={() => onTouchChange('swipe', true)}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableWillClose={() => onTouchChange('swipe', false)}
    >
      <Pressable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isCheckbox ? isSelected : undefined}
        accessibilityState={{ checked: isCheckbox ? isSelected : undefined }}
        accessibilityActions={decisions.map((name) => ({
          name,
          label: t(`actions.${getDecisionName(name, [payment], user)}`),
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => (isCheckbox ? onToggle(payment.id) : onOpen(payment.id))}
        onLongPress={
          canSelect && canAct ? () => onToggle(payment.id) : undefined
        }
        style={({ pressed }) => [
          cardStyles.plain,
          styles.row,
          pressed && cardStyles.raised,
        ]}
      >
        {isCheckbox && <SelectionMark isChecked={isSelected} />}
        <PaymentSummary payment={payment} canUseTableLayout />
      </Pressable>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { borderRadius: radii.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
