import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, layout, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="label" tone={isSelected ? 'onAccent' : 'quiet'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: layout.touchTarget / 2,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent },
});
