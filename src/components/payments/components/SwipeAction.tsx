import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';
import { AppText, Icon } from '../../ui';
import type { DecisionName } from '../utils/decisionName';

interface SwipeActionProps {
  name: DecisionName;
}

/** What a swipe reveals. Screen readers use the row's accessibility actions instead. */
export function SwipeAction({ name }: SwipeActionProps): ReactElement {
  const { t } = useTranslation();
  const isApproval = name === 'authorize' || name === 'release';
  return (
    <View aria-hidden style={[styles.action, isApproval && styles.approval]}>
      <Icon icon={isApproval ? Check : X} tone="onAccent" />
      <AppText variant="label" tone="onAccent">
        {t(`actions.${name}`)}
      </AppText>
    </View>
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
