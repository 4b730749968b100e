import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { SelectionMark } from './SelectionMark';
import { SwitchMark } from './SwitchMark';
import { Touchable } from './Touchable';

interface OptionRowProps {
  role: 'radio' | 'checkbox' | 'switch';
  label: string;
  description?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function OptionRow({
  role,
  label,
  description,
  isChecked,
  isDisabled,
  onPress,
}: OptionRowProps): ReactElement {
  const Mark = role === 'switch' ? SwitchMark : SelectionMark;
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {Boolean(description) && (
          <AppText variant="caption" tone="quiet">
            {description}
          </AppText>
        )}
      </View>
      <Mark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
