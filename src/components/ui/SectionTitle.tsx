import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
}

export function SectionTitle({ title }: SectionTitleProps): ReactElement {
  return (
    <AppText role="heading" variant="label" tone="quiet" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
