import { AppState } from 'react-native';
import type { LifecycleState, Unsubscribe } from '../services/device';

export function onLifecycleChange(
  listener: (state: LifecycleState) => void
): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' || state === 'inactive' || state === 'background') {
      listener(state);
    }
  });
  return () => subscription.remove();
}
