import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useServices';
import { Button, type ButtonVariant } from '../../ui';

interface SignOutButtonProps {
  variant?: ButtonVariant;
}

export function SignOutButton({
  variant = 'secondary',
}: SignOutButtonProps): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  return (
    <Button
      variant={variant}
      label={t('actions.signOut')}
      onPress={() => session.signOut()}
    />
  );
}
