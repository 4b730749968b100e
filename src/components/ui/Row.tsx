import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

interface RowProps extends ViewProps {
  /** Pushes the first and last child to opposite edges. */
  isSpread?: boolean;
}

/** Lays children out horizontally, and wraps rather than cutting any short. */
export function Row({ isSpread, style, ...viewProps }: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[styles.row, isSpread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.sm,
    maxWidth: '100%',
  },
  spread: { justifyContent: 'space-between', columnGap: spacing.md, rowGap: 0 },
});
