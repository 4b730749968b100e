import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PASSWORD_PROVIDER } from '../../../../domain';
import type { AsyncTask } from '../../../hooks/useAsyncTask';
import { useCanAct } from '../../../hooks/useCanAct';
import { useMember } from '../../../hooks/useMember';
import type { Credential } from '../../../services/access/credentials';
import { Button, ConnectionNotice, ErrorNotice, Notice } from '../../ui';
import { useBiometricStatus } from '../hooks/useBiometricStatus';
import { BiometricButton, type IdentityPurpose } from './BiometricButton';
import { PasswordCheck } from './PasswordCheck';
import { SsoButton } from './SsoButton';

interface IdentityCheckProps {
  purpose: IdentityPurpose;
  task: AsyncTask;
  /** Resolves to false, before any prompt, when the surrounding form has errors. */
  onValidate?: () => Promise<boolean>;
  onCredential: (credential: Credential) => Promise<unknown>;
}

/** Step-up: biometrics when they can be used, with the user's password or provider always on offer. */
export function IdentityCheck({
  purpose,
  task,
  onValidate,
  onCredential,
}: IdentityCheckProps): ReactElement {
  const { t } = useTranslation();
  const { user, organization } = useMember();
  const { kind, isEnrolled, denial } = useBiometricStatus();
  const [prefersFallback, setPrefersFallback] = useState(false);
  const isUnlocking = purpose === 'unlock';
  const isDisabled = !useCanAct() && !isUnlocking;
  const sso =
    user.signInProvider === PASSWORD_PROVIDER ? null : organization.sso;
  const usesBiometrics =
    isEnrolled && kind !== null && !denial && !prefersFallback;

  async function submitCredential(credential: Credential): Promise<void> {
    if (!onValidate || (await onValidate())) {
      await task.runTask(() => onCredential(credential));
    }
  }

  return (
    <>
      {!isUnlocking && <ConnectionNotice />}
      {isEnrolled && denial && denial !== task.error && (
        <Notice tone="quiet" message={t(`errors.${denial}`)} />
      )}
      <ErrorNotice code={task.error} />
      {usesBiometrics && (
        <>
          <BiometricButton
            purpose={purpose}
            kind={kind}
            isBusy={task.isBusy}
            isDisabled={isDisabled}
            onPress={() => submitCredential({ kind: 'biometric' })}
          />
          <Button
            variant="link"
            label={sso ? t('signIn.useSso') : t('signIn.usePassword')}
            isDisabled={task.isBusy}
            onPress={() => setPrefersFallback(true)}
          />
        </>
      )}
      {!usesBiometrics && sso && (
        <SsoButton
          settings={sso}
          task={task}
          isDisabled={isDisabled}
          onValidate={onValidate}
          onCredential={onCredential}
        />
      )}
      {!usesBiometrics && !sso && (
        <PasswordCheck
          label={t(`actions.${purpose}`)}
          isBusy={task.isBusy}
          isDisabled={isDisabled}
          onSubmit={(password) =>
            submitCredential({ kind: 'password', password })
          }
        />
      )}
    </>
  );
}
