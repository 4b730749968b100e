import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Row';

interface TitleHeaderProps {
  title: string;
  isCompact?: boolean;
  children?: ReactNode;
}

const MIN_LARGE_TITLE_WIDTH = 360;

/** The header of a tab's root screen. */
export function TitleHeader({
  title,
  isCompact,
  children,
}: TitleHeaderProps): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_LARGE_TITLE_WIDTH;
  return (
    <Row isSpread style={styles.header}>
      <AppText
        role="heading"
        variant={isCompact || isNarrow ? 'heading' : 'title'}
        maxFontSizeMultiplier={1.4}
      >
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
