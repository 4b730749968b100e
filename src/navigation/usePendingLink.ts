import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { LockContext } from '../components/ui';
import {
  selectIsAwaitingReply,
  useConnectionStore,
} from '../stores/connectionStore';
import { useDecisionStore } from '../stores/decisionStore';
import { useUiStore } from '../stores/uiStore';
import { parseLink } from './links';
import type { RootStackParamList } from './types';

/** Opens the pending link once the app is unlocked and no action is under way, if the user has its screen. */
export function usePendingLink(
  navigation: NavigationContainerRef<RootStackParamList> | null
): void {
  const { isLocked } = useContext(LockContext);
  const isConfirming = useDecisionStore((state) => state.request !== null);
  const isAwaitingReply = useConnectionStore(selectIsAwaitingReply);
  const isBlocked = isLocked || isConfirming || isAwaitingReply;
  const pendingLink = useUiStore((state) => state.pendingLink);

  useEffect(() => {
    if (!navigation || !pendingLink || isBlocked) {
      return;
    }
    useUiStore.setState({ pendingLink: null });
    const target = parseLink(pendingLink);
    if (target && navigation.getRootState()?.routeNames.includes(target.name)) {
      navigation.dispatch(StackActions.push(target.name, target.params));
    }
  }, [navigation, pendingLink, isBlocked]);
}
