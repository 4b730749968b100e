import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ROLES, type Role } from '../../../../domain';
import { Card, Notice, OptionRow } from '../../ui';

interface RolesFieldProps<Values extends { roles: Role[] }> {
  control: Control<Values>;
  options?: readonly Role[];
  title?: string;
  isOnSheet?: boolean;
}

export function RolesField<Values extends { roles: Role[] }>({
  control,
  options = ROLES,
  title,
  isOnSheet,
}: RolesFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'roles' as FieldPath<Values>,
  });
  const roles = field.value as Role[];

  function toggleRole(role: Role): void {
    field.onChange(
      roles.includes(role)
        ? roles.filter((other) => other !== role)
        : [...roles, role]
    );
  }

  return (
    <>
      {fieldState.invalid && (
        <Notice tone="danger" message={t('fieldErrors.roles_empty')} />
      )}
      <Card
        title={title ?? t('users.roles')}
        variant={isOnSheet ? 'raised' : 'plain'}
      >
        {options.map((role) => (
          <OptionRow
            key={role}
            role="checkbox"
            label={t(`roles.${role}.name`)}
            description={t(`roles.${role}.description`)}
            isChecked={roles.includes(role)}
            onPress={() => toggleRole(role)}
          />
        ))}
      </Card>
    </>
  );
}
