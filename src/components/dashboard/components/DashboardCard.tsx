import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, spacing } from '../../../theme';
import { AppText, Card, Row } from '../../ui';

interface DashboardCardProps {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export function DashboardCard({
  title,
  accessory,
  children,
}: DashboardCardProps): ReactElement {
  return (
    <Card variant="large" style={styles.card}>
      <Row isSpread style={styles.header}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {accessory}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.md },
  header: { minHeight: layout.touchTarget, alignContent: 'center' },
});
