import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from '../../hooks/useIsTablet';
import { colors, layout, spacing } from '../../theme';
import { ConnectionNotice } from './ConnectionNotice';

interface ScreenProps {
  header?: ReactNode;
  /** The main actions, pinned within reach of a thumb. */
  footer?: ReactNode;
  width?: keyof typeof MAX_WIDTHS;
  /** True when `children` is a list that scrolls by itself. */
  hasList?: boolean;
  children: ReactNode;
}

const MAX_WIDTHS = {
  narrow: layout.narrowWidth,
  regular: layout.regularWidth,
  wide: layout.wideWidth,
};

export function Screen({
  header,
  footer,
  width = 'regular',
  hasList,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  // The tab bar covers the bottom inset on a phone, and the left one on a tablet.
  const isTablet = useIsTablet();
  const paddingBottom = isInTabs && !isTablet ? 0 : insets.bottom;
  const paddingLeft = isInTabs && isTablet ? 0 : insets.left;
  const columnStyle = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  const isNarrow = width === 'narrow';

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={columnStyle}>
        {header}
        {!isNarrow && <ConnectionNotice style={styles.connection} />}
      </View>
      {hasList ? (
        <View style={[columnStyle, styles.list]}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            columnStyle,
            styles.content,
            isNarrow && styles.narrow,
          ]}
        >
          {children}
        </ScrollView>
      )}
      <View
        style={[
          { paddingBottom },
          Boolean(footer) && !isNarrow && styles.footerBar,
        ]}
      >
        {Boolean(footer) && (
          <View style={[columnStyle, styles.footer, isNarrow && styles.narrow]}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

export const listStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  header: { gap: spacing.md, marginBottom: spacing.md },
});

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  connection: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { flex: 1 },
  content: { ...listStyles.content, gap: spacing.md },
  narrow: { paddingHorizontal: spacing.xl },
  footerBar: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
