import { useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { SsoViewProps } from '../services/device';

// WebView sends any URL outside `originWhitelist` to the system browser, which
// would expose the authorization code. handleLoadRequest filters URLs instead.
const ALL_ORIGINS = ['*'];
const LOADABLE_URL_PATTERN = /^(https?|about):/;
const MIN_SERVER_ERROR_STATUS = 500;

function stripQueryAndFragment(url: string): string {
  return url.replace(/[?#].*/, '');
}

function isSameEndpoint(url: string, otherUrl: string): boolean {
  return stripQueryAndFragment(url) === stripQueryAndFragment(otherUrl);
}

export function SsoView({
  authorizationUrl,
  redirectUri,
  accessibilityLabel,
  onRedirect,
  onLoadError,
}: SsoViewProps): ReactElement {
  const hasReportedResult = useRef(false);

  function reportOnce(callback: () => void): void {
    if (!hasReportedResult.current) {
      hasReportedResult.current = true;
      callback();
    }
  }

  function handleNavigation(url: string): void {
    if (isSameEndpoint(url, redirectUri)) {
      reportOnce(() => onRedirect(url));
    }
  }

  function handleLoadRequest(url: string): boolean {
    handleNavigation(url);
    return !hasReportedResult.current && LOADABLE_URL_PATTERN.test(url);
  }

  function handleLoadError(url: string): void {
    // No page is served at redirectUri, so a failure to load it is still a redirect.
    handleNavigation(url);
    reportOnce(onLoadError);
  }

  function handleHttpError(url: string, statusCode: number): void {
    // Other 4xx responses stay visible: providers use them for a wrong password.
    if (statusCode >= MIN_SERVER_ERROR_STATUS || url === authorizationUrl) {
      handleLoadError(url);
    }
  }

  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ uri: authorizationUrl }}
      originWhitelist={ALL_ORIGINS}
      incognito
      startInLoadingState
      onShouldStartLoadWithRequest={({ url }) => handleLoadRequest(url)}
      // Android skips the handler above for a POST, and ignores its result after 250 ms.
      onNavigationStateChange={({ url }) => handleNavigation(url)}
      onError={({ nativeEvent }) => handleLoadError(nativeEvent.url)}
      onHttpError={({ nativeEvent }) =>
        handleHttpError(nativeEvent.url, nativeEvent.statusCode)
      }
      onContentProcessDidTerminate={() => reportOnce(onLoadError)}
      onRenderProcessGone={() => reportOnce(onLoadError)}
    />
  );
}
