import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { INPUT_SCHEMAS, newPasswordSchema } from '../../../domain';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import type { SsoCredential } from '../../services/access/credentials';
import { showToast } from '../../stores/uiStore';
import {
  AppText,
  BackHeader,
  Button,
  ErrorNotice,
  FormField,
  Screen,
} from '../ui';
import { NewPasswordField } from './components/NewPasswordField';
import { SsoButton } from './components/SsoButton';
import { useSignInOptions } from './hooks/useSignInOptions';

const codeSchema = INPUT_SCHEMAS.activateAccount
  .omit({ credential: true })
  .strip();
const formSchema = codeSchema.extend({ password: newPasswordSchema });

export function ActivateScreen({
  route,
  navigation,
}: ScreenProps<'Activate'>): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const task = useAsyncTask();
  const { control, handleSubmit, trigger, getValues } = useSchemaForm(
    formSchema,
    { ...route.params, code: '', password: '' }
  );
  const sso = useSignInOptions(useWatch({ control, name: 'orgId' }))?.sso;

  const handleActivate = handleSubmit(({ code, password, ...login }) =>
    task.runTask(() =>
      account.activateAccount(login, code, { kind: 'password', password })
    )
  );

  async function handleSsoCredential(credential: SsoCredential): Promise<void> {
    const { code, ...login } = codeSchema.parse(getValues());
    await account.activateAccount(login, code, credential);
    showToast(t('access.ssoLinked'));
    navigation.popToTop();
  }

  return (
    <Screen
      width="narrow"
      header={<BackHeader title={t('access.activate')} />}
      footer={
        <>
          <ErrorNotice code={task.error} />
          <Button
            label={t('access.setPassword')}
            isBusy={task.isBusy}
            onPress={handleActivate}
          />
          {sso && (
            <SsoButton
              settings={sso}
              variant="secondary"
              task={task}
              onValidate={() => trigger(['orgId', 'userId', 'code'])}
              onCredential={handleSsoCredential}
            />
          )}
        </>
      }
    >
      <AppText tone="quiet">{t('access.activateHelp')}</AppText>
      <FormField
        control={control}
        name="orgId"
        kind="identifier"
        label={t('signIn.orgId')}
      />
      <FormField
        control={control}
        name="userId"
        kind="username"
        label={t('signIn.userId')}
      />
      <FormField
        control={control}
        name="code"
        kind="code"
        label={t('access.activationCode')}
      />
      <NewPasswordField control={control} />
    </Screen>
  );
}
