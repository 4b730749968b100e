import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { FieldFrame, type FieldLabels } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldLabels {
  value: string;
  icon?: LucideIcon;
  onPress: () => void;
}

export function SelectField({
  value,
  icon = ChevronDown,
  onPress,
  ...labels
}: SelectFieldProps): ReactElement {
  return (
    <FieldFrame {...labels}>
      <Touchable
        aria-label={`${labels.label}: ${value}`}
        onPress={onPress}
        style={styles.select}
      >
        <AppText>{value}</AppText>
        <Icon icon={icon} tone="quiet" size={20} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  select: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
});
