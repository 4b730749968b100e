import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';

interface CountBadgeProps {
  text: string;
}

/** Overlaps the top right corner of its parent, whose name must include the count. */
export function CountBadge({ text }: CountBadgeProps): ReactElement {
  return (
    <View aria-hidden style={styles.anchor}>
      <View style={styles.badge}>
        <AppText variant="badge" tone="onAccent" allowFontScaling={false}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: -8,
    right: -22,
    width: 44,
    alignItems: 'center',
  },
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
