import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SsoSettings } from '../../../../domain';
import type { AsyncTask } from '../../../hooks/useAsyncTask';
import { useServices } from '../../../hooks/useServices';
import type { SsoCredential } from '../../../services/access/credentials';
import { Button, type ButtonVariant } from '../../ui';

interface SsoButtonProps {
  settings: SsoSettings;
  task: AsyncTask;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** Resolves to false to stop before the provider's page opens. */
  onValidate?: () => Promise<boolean>;
  onCredential: (credential: SsoCredential) => Promise<unknown>;
}

export function SsoButton({
  settings,
  task,
  variant,
  isDisabled,
  onValidate,
  onCredential,
}: SsoButtonProps): ReactElement {
  const { t } = useTranslation();
  const { sso } = useServices();

  async function handlePress(): Promise<void> {
    if (!onValidate || (await onValidate())) {
      await task.runTask(async () =>
        onCredential(await sso.requestCredential(settings))
      );
    }
  }

  return (
    <Button
      label={t('signIn.useSso')}
      icon={KeyRound}
      variant={variant}
      isBusy={task.isBusy}
      isDisabled={isDisabled}
      onPress={handlePress}
    />
  );
}
