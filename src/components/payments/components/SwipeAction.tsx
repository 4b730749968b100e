import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';
import { colors, spacing } from '../../../theme';
import { AppText, Icon } from '../../ui';
import type { DecisionName } from '../utils/decisions';

interface SwipeActionProps {
  name: DecisionName;
  progress: SharedValue<number>;
}

/** What a swipe reveals. Screen readers use the row's accessibility actions instead. */
export function SwipeAction({
  name,
  progress,
}: SwipeActionProps): ReactElement {
  const { t } = useTranslation();
  const isApproval = name === 'authorize' || name === 'release';
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.action,
        isApproval && styles.approval,
        { opacity: progress },
      ]}
    >
      <Icon icon={isApproval ? Check : X} tone="onAccent" />
      <AppText variant="label" tone="onAccent">
        {t(`actions.${name}`)}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.danger,
  },
  approval: { backgroundColor: colors.good },
});
