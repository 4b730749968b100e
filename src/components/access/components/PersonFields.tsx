import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTH, type User } from '../../../../domain';
import { FormField } from '../../ui';

type Person = Pick<User, 'displayName' | 'userId'>;

interface PersonFieldsProps<Values extends Person> {
  control: Control<Values>;
}

export function PersonFields<Values extends Person>({
  control,
}: PersonFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name={'displayName' as FieldPath<Values>}
        kind="name"
        label={t('access.fullName')}
        characterLimit={MAX_LENGTH.name}
      />
      <FormField
        control={control}
        name={'userId' as FieldPath<Values>}
        kind="username"
        label={t('signIn.userId')}
      />
    </>
  );
}
