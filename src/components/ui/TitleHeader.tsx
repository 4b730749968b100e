import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Row';

interface TitleHeaderProps {
  title: string;
  children?: ReactNode;
}

/** The header of a tab's root screen. */
export function TitleHeader({
  title,
  children,
}: TitleHeaderProps): ReactElement {
  return (
    <Row isSpread style={styles.header}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 72,
    alignContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    marginLeft: 'auto',
  },
});
