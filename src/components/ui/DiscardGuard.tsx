import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  selectIsAwaitingReply,
  useConnectionStore,
} from '../../stores/connectionStore';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
}

/** Asks before the user leaves a screen and loses what they typed. */
export function DiscardGuard({
  hasUnsavedChanges,
}: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A save that has been sent may succeed, so leaving then discards nothing.
  const isAwaitingReply = useConnectionStore(selectIsAwaitingReply);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action)
  );

  return (
    blockedAction && (
      <ConfirmSheet
        title={
          isAwaitingReply
            ? t('connection.outcomeUnknown')
            : t('common.discardTitle')
        }
        message={
          isAwaitingReply
            ? t('errors.outcome_unknown')
            : t('common.discardMessage')
        }
        confirmLabel={
          isAwaitingReply ? t('common.continue') : t('common.discard')
        }
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
