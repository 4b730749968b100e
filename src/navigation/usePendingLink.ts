import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { LockContext } from '../components/ui';
import { closeDecision } from '../stores/decisionStore';
import { useUiStore } from '../stores/uiStore';
import { parseLink } from './links';
import type { RootStackParamList } from './types';

/** Opens the pending link once the app is unlocked, if the user has its screen. */
export function usePendingLink(
  navigation: NavigationContainerRef<RootStackParamList> | null
): void {
  const { isLocked } = useContext(LockContext);
  const pendingLink = useUiStore((state) => state.pendingLink);

  useEffect(() => {
    if (!navigation || !pendingLink || isLocked) {
      return;
    }
    useUiStore.setState({ pendingLink: null });
    const target = parseLink(pendingLink);
    if (target && navigation.getRootState()?.routeNames.includes(target.name)) {
      // An open confirmation would otherwise cover another payment's detail.
      closeDecision();
      navigation.dispatch(StackActions.push(target.name, target.params));
    }
  }, [navigation, pendingLink, isLocked]);
}
