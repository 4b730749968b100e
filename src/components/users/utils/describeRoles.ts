import type { TFunction } from 'i18next';
import type { Role } from '../../../../domain';

export function describeRoles(t: TFunction, roles: Role[]): string {
  return (
    roles.map((role) => t(`roles.${role}.name`)).join(' · ') ||
    t('users.noRole')
  );
}
