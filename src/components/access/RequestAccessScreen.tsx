import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { INPUT_SCHEMAS } from '../../../domain';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import {
  AppText,
  BackHeader,
  Button,
  ErrorNotice,
  FormField,
  Screen,
} from '../ui';
import { NewPasswordField } from './components/NewPasswordField';
import { PersonFields } from './components/PersonFields';
import { RolesField } from './components/RolesField';

export function RequestAccessScreen({
  route,
}: ScreenProps<'RequestAccess'>): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const { isBusy, error, runTask } = useAsyncTask();
  const { control, handleSubmit } = useSchemaForm(INPUT_SCHEMAS.requestAccess, {
    orgId: route.params.orgId,
    displayName: '',
    userId: '',
    password: '',
    roles: [],
  });

  return (
    <Screen
      width="narrow"
      header={<BackHeader title={t('access.request')} />}
      footer={
        <>
          <ErrorNotice code={error} />
          <Button
            label={t('access.sendRequest')}
            isBusy={isBusy}
            onPress={handleSubmit((input) =>
              runTask(() => account.requestAccess(input))
            )}
          />
        </>
      }
    >
      <AppText tone="quiet">{t('access.requestHelp')}</AppText>
      <FormField
        control={control}
        name="orgId"
        kind="identifier"
        label={t('signIn.orgId')}
      />
      <PersonFields control={control} />
      <NewPasswordField control={control} />
      <RolesField control={control} />
    </Screen>
  );
}
