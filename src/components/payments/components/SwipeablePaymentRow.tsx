import { memo, useRef, type ReactElement } from 'react';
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
import { radii } from '../../../theme';
import { cardStyles } from '../../ui';
import { getDecisionName } from '../utils/decisions';
import { PaymentSummary } from './PaymentSummary';
import { SwipeAction } from './SwipeAction';

interface SwipeablePaymentRowProps {
  payment: Payment;
  onOpen: (paymentId: string) => void;
  onSelect: (paymentId: string) => void;
  onTouchChange: (source: 'swipe', isTouching: boolean) => void;
}

// Uses gesture-handler's Pressable, because a swipe also fires React Native's.
export const SwipeablePaymentRow = memo(function SwipeableRow({
  payment,
  onOpen,
  onSelect,
  onTouchChange,
}: SwipeablePaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useMember();
  const canAct = useCanAct();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const approval = canAct ? getAvailableApproval(user, payment) : null;
  const rejection =
    canAct && canActOnPayment(user, payment, 'reject') ? 'reject' : null;
  const decisions = [approval, rejection].filter(
    (action): action is Decision => action !== null
  );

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
      renderLeftActions={(progress) =>
        approval && <SwipeAction name={approval} progress={progress} />
      }
      renderRightActions={(progress) =>
        rejection && (
          <SwipeAction
            name={getDecisionName(rejection, [payment], user)}
            progress={progress}
          />
        )
      }
      onSwipeableOpenStartDrag={() => onTouchChange('swipe', true)}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableWillClose={() => onTouchChange('swipe', false)}
    >
      <Pressable
        accessibilityRole="button"
        accessibilityActions={decisions.map((name) => ({
          name,
          label: t(`actions.${getDecisionName(name, [payment], user)}`),
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onOpen(payment.id)}
        onLongPress={
          decisions.length > 0 ? () => onSelect(payment.id) : undefined
        }
        style={({ pressed }) => [
          cardStyles.plain,
          styles.row,
          pressed && cardStyles.raised,
        ]}
      >
        <PaymentSummary payment={payment} canUseTableLayout />
      </Pressable>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { borderRadius: radii.row },
  row: { flexDirection: 'row' },
});
