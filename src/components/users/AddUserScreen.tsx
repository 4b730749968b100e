import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';
import { INPUT_SCHEMAS, type IssuedActivation } from '../../../domain';
import { useCanAct } from '../../hooks/useCanAct';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { PersonFields, RolesField, StepUpSheet } from '../access';
import { BackHeader, Button, DiscardGuard, Screen } from '../ui';
import { ActivationCodeCard } from './components/ActivationCodeCard';
import { describeRoles } from './utils/describeRoles';

const personSchema = INPUT_SCHEMAS.addUser.omit({
  requestId: true,
  proof: true,
});

export function AddUserScreen({
  navigation,
}: ScreenProps<'AddUser'>): ReactElement {
  const { t } = useTranslation();
  const { requests } = useServices();
  const canAct = useCanAct();
  const { control, handleSubmit, formState } = useSchemaForm(personSchema, {
    displayName: '',
    userId: '',
    roles: [],
  });
  const [person, setPerson] = useState<z.infer<typeof personSchema> | null>(
    null
  );
  const [added, setAdded] = useState<{
    userId: string;
    activation: IssuedActivation;
  } | null>(null);
  const header = <BackHeader title={t('users.add')} />;

  if (added) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <ActivationCodeCard {...added} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!canAct}
          onPress={handleSubmit((values) => setPerson(values))}
        />
      }
    >
      <PersonFields control={control} />
      <RolesField control={control} />
      <DiscardGuard hasUnsavedChanges={formState.isDirty} />
      {person && (
        <StepUpSheet
          title={t('users.add')}
          message={`${person.displayName}\n${describeRoles(t, person.roles)}`}
          successMessage={t('users.change.added')}
          onCredential={async (credential) => {
            setAdded({
              userId: person.userId,
              activation: await requests.sendRequest(
                'addUser',
                person,
                credential
              ),
            });
          }}
          onClose={() => setPerson(null)}
        />
      )}
    </Screen>
  );
}
