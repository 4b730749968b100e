import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's Back button while `onBack` is not null. */
export function useBackHandler(onBack: (() => void) | null): void {
  const isEnabled = onBack !== null && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack()
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
