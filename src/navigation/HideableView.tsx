import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface HideableViewProps {
  isHidden: boolean;
  children: ReactNode;
}

/** Hides its children from eyes and screen readers, and keeps their state. */
export function HideableView({
  isHidden,
  children,
}: HideableViewProps): ReactElement {
  return (
    <View
      aria-hidden={isHidden}
      style={isHidden ? styles.hidden : styles.visible}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
