import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { newPasswordSchema } from '../../../domain';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useCanAct } from '../../hooks/useCanAct';
import { useMember } from '../../hooks/useMember';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../stores/uiStore';
import { NewPasswordField } from '../access';
import {
  AppText,
  BackHeader,
  Button,
  ErrorNotice,
  FormField,
  Screen,
} from '../ui';

const passwordsSchema = z.object({
  currentPassword: z.string().min(1, 'required'),
  password: newPasswordSchema,
});

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const { user } = useMember();
  const canAct = useCanAct();
  const { isBusy, error, runTask } = useAsyncTask();
  const { control, handleSubmit } = useSchemaForm(passwordsSchema, {
    currentPassword: '',
    password: '',
  });

  const handleChange = handleSubmit(({ currentPassword, password }) =>
    runTask(async () => {
      await account.changePassword(user, currentPassword, password);
      showToast(t('settings.passwordChanged'));
      navigation.goBack();
    })
  );

  return (
    <Screen
      header={<BackHeader title={t('settings.changePassword')} />}
      footer={
        <>
          <ErrorNotice code={error} />
          <Button
            label={t('settings.changePassword')}
            isBusy={isBusy}
            isDisabled={!canAct}
            onPress={handleChange}
          />
        </>
      }
    >
      <AppText tone="quiet">{t('settings.changePasswordHelp')}</AppText>
      <FormField
        control={control}
        name="currentPassword"
        kind="password"
        label={t('settings.currentPassword')}
      />
      <NewPasswordField control={control} />
    </Screen>
  );
}
