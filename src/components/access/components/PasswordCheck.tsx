import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { Button, FormField } from '../../ui';

interface PasswordCheckProps {
  label: string;
  isBusy: boolean;
  isDisabled: boolean;
  onSubmit: (password: string) => void;
}

const passwordSchema = z.object({ password: z.string().min(1, 'required') });

export function PasswordCheck({
  onSubmit,
  ...buttonProps
}: PasswordCheckProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(passwordSchema, {
    password: '',
  });
  const submitPassword = handleSubmit(({ password }) => onSubmit(password));
  return (
    <>
      <FormField
        control={control}
        name="password"
        kind="password"
        label={t('signIn.password')}
        enterKeyHint="go"
        onSubmitEditing={buttonProps.isDisabled ? undefined : submitPassword}
      />
      <Button {...buttonProps} onPress={submitPassword} />
    </>
  );
}
