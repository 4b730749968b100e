import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SsoScreen } from './components/access';
import { ServicesContext } from './hooks/useServices';
import { CrashScreen } from './navigation/CrashScreen';
import { HideableView } from './navigation/HideableView';
import { RootSwitch } from './navigation/RootSwitch';
import type { Services } from './services/createServices';
import { startServices } from './services/startServices';
import { openLink, useUiStore } from './stores/uiStore';
import { colors } from './theme';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const ssoPage = useUiStore((state) => state.ssoPage);

  useEffect(() => {
    void startServices(services);
    const subscriptions = [
      services.device.onLinkOpened(openLink),
      services.device.alerts.onAlertOpened(openLink),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [services]);

  /** Sees every touch, those in sheets too, and claims none. */
  function handleTouchCapture(): boolean {
    services.lock.recordActivity();
    return false;
  }

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <StatusBar barStyle="light-content" />
          <View
            style={styles.root}
            onStartShouldSetResponderCapture={handleTouchCapture}
          >
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <HideableView isHidden={ssoPage !== null}>
                <RootSwitch />
              </HideableView>
              {ssoPage && <SsoScreen page={ssoPage} />}
            </ErrorBoundary>
          </View>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
