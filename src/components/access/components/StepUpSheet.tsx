import type { ReactElement } from 'react';
import { useAsyncTask } from '../../../hooks/useAsyncTask';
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
  const task = useAsyncTask();

  async function handleCredential(credential: Credential): Promise<void> {
    await onCredential(credential);
    showToast(successMessage);
    onClose();
  }

  return (
    <Sheet
      title={title}
      isBusy={task.isBusy}
      onClose={onClose}
      footer={
        <IdentityCheck
          purpose="confirm"
          task={task}
          onCredential={handleCredential}
        />
      }
    >
      <AppText>{message}</AppText>
    </Sheet>
  );
}
