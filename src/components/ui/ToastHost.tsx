import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUiStore } from '../../stores/uiStore';
import { layout, spacing } from '../../theme';
import { Notice } from './Notice';

const SUCCESS_DURATION_MS = 4000;
const PROBLEM_DURATION_MS = 10_000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

export function ToastHost(): ReactElement | null {
  const toast = useUiStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs =
      toast.tone === 'good' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS;
    const timer = setTimeout(
      () => useUiStore.setState({ toast: null }),
      durationMs
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast && (
      <View style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
        <Notice key={toast.id} tone={toast.tone} message={toast.message} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.narrowWidth,
    paddingHorizontal: spacing.xl,
    pointerEvents: 'none',
  },
});
