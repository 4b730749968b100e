import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { nameSchema, nonEmptyRolesSchema, userIdSchema } from '../../../domain';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { useSessionStore } from '../../stores/sessionStore';
import {
  AppText,
  BackHeader,
  Button,
  ConnectionNotice,
  ErrorNotice,
  Screen,
} from '../ui';
import { PersonFields } from './components/PersonFields';
import { RolesField } from './components/RolesField';

const requestSchema = z.object({
  displayName: nameSchema,
  userId: userIdSchema,
  roles: nonEmptyRolesSchema,
});

/** Request access from Access Denied, where the person is already signed in. */
export function RequestRolesScreen({
  navigation,
}: ScreenProps<'RequestRoles'>): ReactElement {
  const { t } = useTranslation();
  const { requests } = useServices();
  const [user] = useState(useSessionStore.getState().user);
  const { isBusy, error, runTask } = useAsyncTask();
  const { control, handleSubmit } = useSchemaForm(requestSchema, {
    displayName: user?.displayName ?? '',
    userId: user?.userId ?? '',
    roles: [],
  });

  const handleSend = handleSubmit(({ roles, ...profile }) =>
    runTask(async () => {
      await requests.sendRequest('requestRoles', {
        roles,
        profile: user ? null : profile,
      });
      navigation.popToTop();
    })
  );

  return (
    <Screen
      width="narrow"
      header={<BackHeader title={t('access.request')} />}
      footer={
        <>
          <ConnectionNotice />
          <ErrorNotice code={error} />
          <Button
            label={t('access.sendRequest')}
            isBusy={isBusy}
            onPress={handleSend}
          />
        </>
      }
    >
      <AppText tone="quiet">{t('access.requestHelp')}</AppText>
      {!user && <PersonFields control={control} />}
      <RolesField control={control} />
    </Screen>
  );
}
