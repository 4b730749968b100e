import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import {
  MAX_LENGTH,
  reasonSchema,
  rolesSchema,
  type Role,
} from '../../../../domain';
import { useAsyncTask } from '../../../hooks/useAsyncTask';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { Credential } from '../../../services/access/credentials';
import { showToast } from '../../../stores/uiStore';
import { IdentityCheck, RolesField } from '../../access';
import { AppText, FormField, Sheet, SubmitButton } from '../../ui';

const changeSchema = z.object({ reason: reasonSchema, roles: rolesSchema });

interface ReasonSheetProps {
  title: string;
  message: string;
  successMessage: string;
  /** When given, the sheet also edits roles, starting from these. */
  initialRoles?: Role[];
  needsStepUp?: boolean;
  onSubmit: (
    values: z.infer<typeof changeSchema>,
    credential?: Credential
  ) => Promise<unknown>;
  onClose: () => void;
}

/** Collects the reason that an administrator's change is recorded with. */
export function ReasonSheet({
  title,
  message,
  successMessage,
  initialRoles,
  needsStepUp,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const task = useAsyncTask();
  const { control, handleSubmit, trigger, getValues } = useSchemaForm(
    changeSchema,
    { reason: '', roles: initialRoles ?? [] }
  );

  async function sendChange(credential?: Credential): Promise<void> {
    await onSubmit(changeSchema.parse(getValues()), credential);
    showToast(successMessage);
    onClose();
  }

  return (
    <Sheet
      title={title}
      isBusy={task.isBusy}
      onClose={onClose}
      footer={
        <>
          <FormField
            control={control}
            name="reason"
            label={t('common.reason')}
            characterLimit={MAX_LENGTH.reason}
          />
          {needsStepUp ? (
            <IdentityCheck
              purpose="confirm"
              task={task}
              onValidate={() => trigger()}
              onCredential={sendChange}
            />
          ) : (
            <SubmitButton
              label={t('actions.confirm')}
              task={task}
              onPress={handleSubmit(() => task.runTask(sendChange))}
            />
          )}
        </>
      }
    >
      <AppText>{message}</AppText>
      {initialRoles && <RolesField control={control} isOnSheet />}
    </Sheet>
  );
}
