import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatListCount, usePaymentList } from '../components/payments';
import { Logo } from '../components/ui';
import { useIsTablet } from '../hooks/useIsTablet';
import { useDataStore } from '../stores/dataStore';
import { colors, spacing } from '../theme';
import { TabButton } from './TabButton';
import type { TabParamList } from './types';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const isTablet = useIsTablet();
  const needsAction = usePaymentList('needsAction');
  const requestCount = useDataStore(
    ({ pendingRequests }) => pendingRequests?.length
  );
  const badges: Partial<Record<string, string>> = {
    Payments: needsAction?.payments.length
      ? formatListCount(needsAction)
      : undefined,
    Users: requestCount ? String(requestCount) : undefined,
  };

  const tabs = (
    <View role="tablist" style={isTablet ? styles.railTabs : styles.barTabs}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as keyof TabParamList}
          badge={badges[name]}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );

  if (!isTablet) {
    return (
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>{tabs}</View>
    );
  }
  return (
    <View
      style={[
        styles.rail,
        { paddingTop: insets.top, paddingLeft: insets.left },
      ]}
    >
      <ScrollView contentContainerStyle={styles.railContent}>
        <Logo />
        {tabs}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  barTabs: { flexDirection: 'row' },
  rail: { backgroundColor: colors.card },
  railContent: {
    alignItems: 'center',
    gap: spacing.lg,
    minWidth: 96,
    paddingVertical: spacing.xl,
  },
  railTabs: { alignSelf: 'stretch', gap: spacing.sm },
});
