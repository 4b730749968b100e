import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import {
  nonEmptyRolesSchema,
  type Role,
  type UserRequest,
} from '../../../../domain';
import { useCanAct } from '../../../hooks/useCanAct';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useServices } from '../../../hooks/useServices';
import { useFormat } from '../../../i18n';
import { RolesField, StepUpSheet } from '../../access';
import { Button, ButtonRow, DetailRow, Notice, Screen } from '../../ui';
import { describeRoles } from '../utils/describeRoles';
import { PersonCard } from './PersonCard';
import { ReasonSheet } from './ReasonSheet';
import { RequestStatusPill } from './RequestStatusPill';

interface UserRequestDetailProps {
  header: ReactElement;
  request: UserRequest;
}

const approvalSchema = z.object({ roles: nonEmptyRolesSchema });

export function UserRequestDetail({
  header,
  request,
}: UserRequestDetailProps): ReactElement {
  const { t } = useTranslation();
  const { requests } = useServices();
  const { formatDateTime } = useFormat();
  const canAct = useCanAct();
  const { control, handleSubmit } = useSchemaForm(approvalSchema, {
    roles: request.requestedRoles,
  });
  const [rolesToGrant, setRolesToGrant] = useState<Role[] | null>(null);
  const [isRejecting, setIsRejecting] = useState(false);
  const { id: userRequestId, status } = request;
  const isPending = status === 'pending';

  return (
    <Screen
      header={header}
      footer={
        isPending && (
          <ButtonRow>
            <Button
              variant="danger"
              label={t('actions.reject')}
              isDisabled={!canAct}
              onPress={() => setIsRejecting(true)}
            />
            <Button
              label={t('users.approve')}
              isDisabled={!canAct}
              onPress={handleSubmit(({ roles }) => setRolesToGrant(roles))}
            />
          </ButtonRow>
        )
      }
    >
      <PersonCard person={request} pill={<RequestStatusPill status={status} />}>
        <DetailRow
          label={t('users.requestedAt')}
          value={formatDateTime(request.createdAt)}
        />
        {!isPending && (
          <DetailRow
            label={t('users.requestedRoles')}
            value={describeRoles(t, request.requestedRoles)}
          />
        )}
        {request.decidedByName && (
          <DetailRow
            label={t('users.decidedBy')}
            value={request.decidedByName}
          />
        )}
        {request.reason && (
          <DetailRow label={t('common.reason')} value={request.reason} />
        )}
      </PersonCard>
      {isPending && (
        <Notice
          tone="accent"
          title={request.code}
          message={t('users.compareCode')}
        />
      )}
      {isPending && (
        <RolesField
          control={control}
          options={request.requestedRoles}
          title={t('users.requestedRoles')}
        />
      )}
      {rolesToGrant && (
        <StepUpSheet
          title={t('users.approve')}
          message={`${request.displayName}\n${describeRoles(t, rolesToGrant)}`}
          successMessage={t('users.change.approved')}
          onCredential={(credential) =>
            requests.sendRequest(
              'approveUserRequest',
              { userRequestId, roles: rolesToGrant },
              credential
            )
          }
          onClose={() => setRolesToGrant(null)}
        />
      )}
      {isRejecting && (
        <ReasonSheet
          title={t('actions.reject')}
          message={t('users.rejectHelp')}
          successMessage={t('users.change.rejected')}
          onSubmit={({ reason }) =>
            requests.sendRequest('rejectUserRequest', { userRequestId, reason })
          }
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Screen>
  );
}
