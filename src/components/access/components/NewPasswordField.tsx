import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '../../../../domain';
import { describeFieldError } from '../../../i18n';
import { FormField } from '../../ui';

interface NewPasswordFieldProps<Values extends { password: string }> {
  control: Control<Values>;
}

export function NewPasswordField<Values extends { password: string }>({
  control,
}: NewPasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name={'password' as FieldPath<Values>}
      kind="newPassword"
      label={t('access.newPassword')}
      hint={describeFieldError(t, 'password_too_short')}
      characterLimit={MAX_LENGTH.password}
    />
  );
}
