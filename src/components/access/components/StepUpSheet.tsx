import type { ReactElement } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Credential } from '../../../services/access/credentials';
import { showToast } from '../../../stores/uiStore';
import { AppText, Sheet } from '../../ui';
import { IdentityCheck } from './IdentityCheck';

interface StepUpSheetProps {
  title: string;
  message: string;
  successMessage: string;
  onCredential: (credential: Credential) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for step-up, and closes once `onCredential` has succeeded. */
export function StepUpSheet({
  title,
  message,
  successMessage,
  onCredential,
  onClose,
}: StepUpSheetProps): ReactElement {
  const action = useAsyncAction();

  async function handleCredential(credential: Credential): Promise<void> {
    await onCredential(credential);
    showToast(successMessage);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <IdentityCheck
          purpose="confirm"
          action={action}
          onCredential={handleCredential}
        />
      }
    >
      <AppText>{message}</AppText>
    </Sheet>
  );
}
