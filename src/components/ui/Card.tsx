import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';

interface CardProps {
  title?: string;
  /** `raised` is for a card on a sheet or on another card. */
  variant?: 'plain' | 'large' | 'raised';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  variant = 'plain',
  style,
  children,
}: CardProps): ReactElement {
  return (
    <View style={[cardStyles.plain, cardStyles[variant], style]}>
      {title !== undefined && (
        <AppText role="heading" variant="label" tone="quiet">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

export const cardStyles = StyleSheet.create({
  plain: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  large: {
    paddingHorizontal: 20,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
  },
  raised: { backgroundColor: colors.raised },
});
