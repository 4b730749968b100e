import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, toneTints, type TintedTone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface PillProps {
  label: string;
  tone: TintedTone;
  icon?: LucideIcon;
}

export function Pill({ label, tone, icon }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: toneTints[tone] }]}>
      {icon && <Icon icon={icon} tone={tone} size={13} />}
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.row,
  },
});
