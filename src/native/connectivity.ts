import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from '../services/device';

// The default reachability check polls a Google URL on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onConnectivityChange(
  listener: (isConnected: boolean) => void
): Unsubscribe {
  // isConnected is null while the state is unknown, which is not offline.
  return NetInfo.addEventListener((state) =>
    listener(state.isConnected !== false)
  );
}
