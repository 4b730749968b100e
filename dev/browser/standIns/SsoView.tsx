import {
  useEffect,
  useEffectEvent,
  type ReactElement,
  type SyntheticEvent,
} from 'react';
import type { SsoViewProps } from '../../../src/services/device';

export function SsoView({
  authorizationUrl,
  redirectUri,
  accessibilityLabel,
  onRedirect,
  onLoadError,
}: SsoViewProps): ReactElement {
  const handleLoadError = useEffectEvent(onLoadError);

  // An iframe reports no load errors, so a separate request detects an unreachable provider.
  useEffect(() => {
    fetch(new URL('/.well-known/openid-configuration', authorizationUrl), {
      mode: 'no-cors',
    }).catch(() => handleLoadError());
  }, [authorizationUrl]);

  function handleLoad({
    currentTarget,
  }: SyntheticEvent<HTMLIFrameElement>): void {
    // `contentDocument` is null until the frame returns to this origin.
    const url = currentTarget.contentDocument?.URL;
    if (url?.startsWith(`${redirectUri}?`)) {
      onRedirect(url);
    }
  }

  return (
    <iframe
      className="stand-in-page"
      title={accessibilityLabel}
      src={authorizationUrl}
      onLoad={handleLoad}
    />
  );
}
