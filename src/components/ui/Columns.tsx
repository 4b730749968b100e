import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
  gap?: number;
}

/** Side by side on a tablet, stacked on a phone. The tree is the same, so rotating keeps state. */
export function Columns({
  first,
  second,
  gap = spacing.sm,
}: ColumnsProps): ReactElement {
  const isTablet = useIsTablet();
  const columnStyle = [{ gap }, isTablet && styles.column];
  return (
    <View style={isTablet ? styles.sideBySide : { gap }}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});
