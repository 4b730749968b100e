import { Linking } from 'react-native';
import { LINK_PREFIX } from '../navigation/links';
import type { Unsubscribe } from '../services/device';

export function onLinkOpened(listener: (link: string) => void): Unsubscribe {
  let isSubscribed = true;

  function handleUrl(url: string | null): void {
    // An explicit Android intent can carry a URL with any scheme.
    if (isSubscribed && url?.startsWith(LINK_PREFIX)) {
      listener(url);
    }
  }

  const subscription = Linking.addEventListener('url', ({ url }) =>
    handleUrl(url)
  );
  void Linking.getInitialURL().then(handleUrl);

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
