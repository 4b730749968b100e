import X from 'lucide-react-native/icons/x';
import {
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import {
  selectIsOutcomeUnknown,
  useConnectionStore,
} from '../../stores/connectionStore';
import { useUiStore } from '../../stores/uiStore';
import { colors, layout, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LockContext } from './LockContext';
import { useAnnouncement } from './useAnnouncement';

interface SheetProps {
  title: string;
  onClose: () => void;
  isOpen?: boolean;
  /** Closing would not stop the request, so it is blocked until the reply arrives or is lost. */
  isBusy?: boolean;
  /** Stays in view while `children` scroll. */
  footer?: ReactNode;
  children?: ReactNode;
}

const OPEN_ANIMATION = { duration: 200, dampingRatio: 1 };

export function Sheet({
  title,
  onClose,
  isOpen = true,
  isBusy = false,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const sheetRef = useRef<ActionSheetRef>(null);
  const { height } = useWindowDimensions();
  const isOutcomeUnknown = useConnectionStore(selectIsOutcomeUnknown);
  const isClosable = !isBusy || isOutcomeUnknown;
  // A sheet is a native modal, which would stay above the lock or the provider's page.
  const { isLocked } = useContext(LockContext);
  const isSsoOpen = useUiStore((state) => state.ssoPage !== null);
  const isVisible = isOpen && !isLocked && !isSsoOpen;
  useAnnouncement(isVisible ? title : null);

  useEffect(() => {
    if (isVisible) {
      sheetRef.current?.show();
    }
  }, [isVisible]);

  if (!isVisible) {
    return null;
  }
  return (
    <ActionSheet
      ref={sheetRef}
      closable={isClosable}
      onClose={onClose}
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={0.6}
      openAnimationConfig={OPEN_ANIMATION}
      backdropProps={{
        'accessible': false,
        'aria-hidden': true,
        'tabIndex': -1,
      }}
      containerStyle={styles.sheet}
    >
      <View role="dialog" aria-label={title} style={styles.dialog}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <IconButton
            icon={X}
            tone="quiet"
            label={t('common.close')}
            isDisabled={!isClosable}
            onPress={onClose}
          />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {Boolean(footer) && (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.footer, { maxHeight: height / 2 }]}
            contentContainerStyle={styles.content}
          >
            {footer}
          </ScrollView>
        )}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: layout.sheetWidth,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  dialog: { flexShrink: 1, paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingLeft: 20,
    paddingRight: spacing.sm,
  },
  // With the keyboard open, the body gives up its height before the footer does.
  body: { flexGrow: 0, flexShrink: 100 },
  footer: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
  },
});
