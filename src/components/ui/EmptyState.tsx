import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  message: string;
  title?: string;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  message,
  title,
  tone = 'quiet',
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.emblem}>
        <Icon icon={icon} tone={tone} size={38} />
      </View>
      {title !== undefined && (
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
      )}
      <AppText tone="quiet" isCentered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  emblem: {
    padding: 23,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});
