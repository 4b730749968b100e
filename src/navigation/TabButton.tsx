import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Landmark from 'lucide-react-native/icons/landmark';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, CountBadge, Icon, Touchable } from '../components/ui';
import { layout, spacing } from '../theme';
import type { TabParamList } from './types';

interface TabButtonProps {
  name: keyof TabParamList;
  badge: string | undefined;
  isSelected: boolean;
  onPress: () => void;
}

const ICONS = {
  Home: LayoutDashboard,
  Payments: ArrowLeftRight,
  Balances: Landmark,
  Users,
  Settings,
};

export function TabButton({
  name,
  badge,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const tone = isSelected ? 'accent' : 'quiet';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badge ? t('tabs.withWaiting', { label, total: badge }) : label
      }
      onPress={onPress}
      style={styles.tab}
    >
      <Icon icon={ICONS[name]} tone={tone} />
      <AppText
        variant="caption"
        tone={tone}
        isCentered
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </AppText>
      {badge !== undefined && (
        <View style={styles.badgeAnchor}>
          <CountBadge text={badge} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  label: { fontSize: 12 },
  badgeAnchor: {
    position: 'absolute',
    top: spacing.md,
    width: layout.iconSize,
  },
});
